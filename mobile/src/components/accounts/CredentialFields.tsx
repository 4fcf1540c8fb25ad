import { useState, type ComponentProps, type ReactElement } from 'react';
import { useAuthTexts } from '../../i18n/auth';
import { TextField } from '../form/TextField';
import { IconButton } from '../ui/IconButton';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { label?: string };

export function EmailField(props: Props): ReactElement {
  const t = useAuthTexts();
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const t = useAuthTexts();
  const [visible, setVisible] = useState(false);
  return (
    <TextField
      label={t('password')}
      secureTextEntry={!visible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          bare
          ink="muted"
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={t(visible ? 'hidePassword' : 'showPassword')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}

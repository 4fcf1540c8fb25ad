import { formOf, seasonFormsOf, seasonOptions } from '@cantera/domain/history/seasons';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useEntryOwner } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useEntryTexts } from '../../i18n/history-entry';
import { ChoiceField } from '../form/ChoiceField';
import { Field } from '../form/Field';
import { TextBox } from '../form/TextBox';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

interface Props {
  label: string;
  value: string;
  onChange: (season: string) => void;
  placeholder?: string;
  error?: string;
  hint?: string;
  invalid?: boolean;
  /** A season whose form the list opens in. */
  like?: string;
}

function SeasonSheet({
  label,
  value,
  like,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useEntryTexts();
  const { sport, country } = useMe();
  const { today } = useEntryOwner();
  const forms = seasonFormsOf(sport, country);
  const [form, setForm] = useState(forms.find((offered) => like && offered === formOf(like)) ?? forms[0]);
  const formChoice = (
    <ChoiceField
      label={t('seasonForm')}
      options={forms.map((offered) => ({ value: offered, label: t(offered) }))}
      value={form}
      onChange={(chosen) => chosen && setForm(chosen)}
    />
  );
  return (
    <Sheet title={label} onClose={onClose} toolbar={formChoice}>
      <Row wrap role="radiogroup" aria-label={t('seasons')} style={styles.seasons}>
        {seasonOptions(form, today).map((season) => (
          <View key={season} style={form === 'tournament' ? styles.half : styles.third}>
            <Chip
              role="radio"
              label={season}
              selected={season === value}
              onPress={() => {
                onChange(season);
                onClose();
              }}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

/** A season that is typed, or picked in the forms of the account's sport and country. */
export function SeasonBox(props: Props): ReactElement {
  const { label, value, onChange, placeholder, error, hint, invalid } = props;
  const t = useEntryTexts();
  const [picking, setPicking] = useState(false);
  const pick = (): void => {
    Keyboard.dismiss();
    setPicking(true);
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <TextBox
        label={label}
        value={value}
        onChange={onChange}
        placeholder={placeholder}
        invalid={invalid || Boolean(error)}
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <IconButton
            bare
            icon="calendar-outline"
            ink="accentText"
            label={t('pickSeason', { field: label })}
            onPress={pick}
          />
        }
      />
      {picking && <SeasonSheet {...props} onClose={() => setPicking(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  seasons: { rowGap: 0 },
  half: { flexBasis: '48%' },
  third: { flexBasis: '31%' },
});

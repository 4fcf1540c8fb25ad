import { splitText } from '@cantera/domain/posts/text-parts';
import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useLongTextTexts } from '../../i18n/long-text';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHARACTERS_A_LINE = 45;
const FOLDED_PAST_LINES = 16;
const LINES_WHEN_FOLDED = 10;

/** Reckoned for a phone's width, so that the fold is there from the first frame. */
const linesIn = (text: string): number =>
  text
    .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
    .reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / CHARACTERS_A_LINE)), 0);

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'ink' | 'selectable'> {
  text: string | null | undefined;
  /** The mentions that name an account. */
  mentionedUsernames?: string[];
}

/** What a user wrote. Its links and mentions can be tapped, and a tall text starts folded. */
export function LinkedText({ text, mentionedUsernames = [], ...look }: Props): ReactElement | null {
  const t = useLongTextTexts();
  const navigation = useNavigation();
  const toastError = useErrorToast();
  const [isOpen, setOpen] = useState(false);
  if (!text) return null;
  const ink = look.ink === 'onAccent' ? 'onAccent' : 'accentText';
  const isTall = linesIn(text) > FOLDED_PAST_LINES;

  const body = (
    <Text {...look} numberOfLines={isTall && !isOpen ? LINES_WHEN_FOLDED : undefined}>
      {splitText(text).map((part, index) => {
        if (part.kind === 'link') {
          // Android matches a scheme in lower case only, and keyboards capitalise a first letter.
          const url = part.text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
          return (
            <Text
              key={index}
              role="link"
              variant={look.variant}
              ink={ink}
              style={styles.link}
              onPress={() => void openBrowserAsync(url).catch(toastError)}
            >
              {part.text}
            </Text>
          );
        }
        if (part.kind !== 'mention' || !mentionedUsernames.includes(part.username)) return part.text;
        return (
          <Text
            key={index}
            role="link"
            variant="strong"
            ink={ink}
            onPress={() => navigation.navigate('Profile', { username: part.username })}
          >
            {part.text}
          </Text>
        );
      })}
    </Text>
  );
  if (!isTall) return body;
  return (
    <View>
      {body}
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.fold}>
        <Text variant="label" ink={ink}>
          {t(isOpen ? 'less' : 'more')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both take taps where the text around them lets taps through.
  link: { textDecorationLine: 'underline', pointerEvents: 'auto' },
  fold: { alignSelf: 'flex-start', justifyContent: 'center', pointerEvents: 'auto' },
});

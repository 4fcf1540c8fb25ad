import type { Writing } from '@cantera/domain/posts/replies';
import { splitText } from '@cantera/domain/posts/text-parts';
import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { Text } from '../ui/Text';

/** The text of a post or a comment, in which mentions and links can be tapped. */
export function LinkedText({ writing }: { writing: Writing }): ReactElement | null {
  const navigation = useNavigation();
  const toastError = useErrorToast();
  if (!writing.text) return null;
  return (
    <Text>
      {splitText(writing.text).map((part, index) => {
        if (part.kind === 'link') {
          // Android matches a scheme in lower case only, and keyboards capitalise a first letter.
          const url = part.text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
          return (
            <Text
              key={index}
              role="link"
              ink="accentText"
              style={styles.link}
              onPress={() => void openBrowserAsync(url).catch(toastError)}
            >
              {part.text}
            </Text>
          );
        }
        if (part.kind !== 'mention' || !writing.mentionedUsernames.includes(part.username)) return part.text;
        return (
          <Text
            key={index}
            role="link"
            variant="strong"
            ink="accentText"
            onPress={() => navigation.navigate('Profile', { username: part.username })}
          >
            {part.text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

import type { Comment } from '@cantera/domain/posts/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteComment } from '../../hooks/useComments';
import { LinkedText } from '../ui/LinkedText';
import { Byline } from './Byline';

export function CommentRow({ comment, onOwnPost }: { comment: Comment; onOwnPost: boolean }): ReactElement {
  return (
    <>
      <Byline kind="comment" writing={comment} onOwnPost={onOwnPost} onDelete={useDeleteComment(comment)} />
      <View style={styles.underName}>
        <LinkedText text={comment.text} mentionedUsernames={comment.mentionedUsernames} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ underName: { paddingLeft: 48 } });

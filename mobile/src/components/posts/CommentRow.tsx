import type { Comment } from '@cantera/domain/posts/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteComment } from '../../hooks/useComments';
import { Byline } from './Byline';
import { LinkedText } from './LinkedText';

export function CommentRow({ comment, onOwnPost }: { comment: Comment; onOwnPost: boolean }): ReactElement {
  return (
    <>
      <Byline kind="comment" writing={comment} onOwnPost={onOwnPost} onDelete={useDeleteComment(comment)} />
      <View style={styles.underName}>
        <LinkedText writing={comment} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ underName: { paddingLeft: 48 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAllPosts } from '../../../api/editor';
import { postFacts } from '../../../components/blog/PostCard';
import { Button, Card, EmptyState, IconButton, PagedList, Text } from '../../../components/ui';
import { useIsOnline } from '../../../context';
import { useStackNavigation } from '../../../navigation/useStackNavigation';

export function PostList(): ReactElement {
  const navigation = useStackNavigation();
  const posts = useAllPosts();
  return (
    <PagedList
      query={posts}
      items={posts.data}
      online={useIsOnline()}
      header={
        <Button
          label="New post"
          icon="add-outline"
          onPress={() => navigation.navigate('PostEditor', {})}
        />
      }
      renderRow={post => (
        <View style={styles.row}>
          <Card
            onPress={() => navigation.navigate('PostEditor', { postId: post.id })}
            style={styles.card}>
            <Text variant="strong">{post.title}</Text>
            <Text variant="caption">{postFacts(post)}</Text>
          </Card>
          <IconButton
            icon="eye-outline"
            label={`Preview ${post.title}`}
            onPress={() => navigation.navigate('BlogPost', { postId: post.id })}
          />
        </View>
      )}
      empty={<EmptyState icon="newspaper-outline" title="No posts yet" />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
});

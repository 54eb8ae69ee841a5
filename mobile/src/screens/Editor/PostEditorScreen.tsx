import type { ReactElement } from 'react';
import { usePostToEdit } from '../../api/postDraft';
import { LoadState, Screen } from '../../components/ui';
import { useIsOnline } from '../../context';
import type { StackScreenProps } from '../../navigation/routes';
import { EditorsOnly } from './EditorsOnly';
import { PostForm } from './posts/PostForm';

export function PostEditorScreen({
  route,
  navigation,
}: StackScreenProps<'PostEditor'>): ReactElement {
  const query = usePostToEdit(route.params?.postId);
  const online = useIsOnline();
  return (
    <EditorsOnly>
      {query.data ? (
        <PostForm {...query.data} />
      ) : (
        <Screen onBack={navigation.goBack}>
          <LoadState query={query} online={online} />
        </Screen>
      )}
    </EditorsOnly>
  );
}

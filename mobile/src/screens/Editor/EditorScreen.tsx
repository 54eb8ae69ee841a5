import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { AttractionPhotos } from './photos/AttractionPhotos';
import { EditorsOnly } from './EditorsOnly';
import { PostList } from './posts/PostList';
import { TripList } from './trips/TripList';

const PARTS = [
  { label: 'Trips', Content: TripList },
  { label: 'Posts', Content: PostList },
  { label: 'Photos', Content: AttractionPhotos },
] as const;

export function EditorScreen({ navigation }: StackScreenProps<'Editor'>): ReactElement {
  const [open, setOpen] = useState<(typeof PARTS)[number]>(PARTS[0]);
  return (
    <EditorsOnly>
      <Screen title="Editor" scrolls={false} onBack={navigation.goBack}>
        <View style={styles.parts}>
          <ChipRow>
            {PARTS.map(part => (
              <Chip
                key={part.label}
                label={part.label}
                selected={part === open}
                onPress={() => setOpen(part)}
              />
            ))}
          </ChipRow>
        </View>
        <open.Content />
      </Screen>
    </EditorsOnly>
  );
}

const styles = StyleSheet.create({
  parts: { paddingHorizontal: space.xl, paddingTop: space.lg },
});

import type { Command } from 'commander';
import { withApp } from '../cli/with-app';
import { OperatorError } from '../common/operator-error';
import { addImportCommand, type ImportFlags } from '../tables/import-command';
import { MediaService } from './media.service';
import type { FolderOptions } from './photo-folder';
import { PhotoStore } from './photo.store';

async function removePhoto(id: string): Promise<void> {
  if (!(await withApp(app => app.get(PhotoStore).remove(id)))) {
    throw new OperatorError(`There is no photo ${id}.`);
  }
  console.log('The photo is removed.');
}

export function addPhotoCommands(program: Command): void {
  const photos = program.command('photos').description('import or remove photos of attractions');
  addImportCommand<ImportFlags & FolderOptions>(photos, 'folder', async (app, folder, flags) => {
    const { stored, unchanged, uncredited } = await app.get(MediaService).import(folder, flags);
    return [
      ...stored.map(
        photo => `+ ${photo.attractionId}: ${photo.id} (${photo.credit}, ${photo.licence})`,
      ),
      ...uncredited.map(name => `Skipped ${name}, which the table does not list.`),
      `${stored.length} stored, ${unchanged} unchanged.`,
    ];
  })
    .description('load the photos that the folder’s credits.csv lists')
    .option('--credits <file>', 'the table, if it is not credits.csv in the folder');
  photos
    .command('remove <id>')
    .description('delete a photo, by the id in its address')
    .action(removePhoto);
}

import { Controller } from '@nestjs/common';
import type { ItineraryKind } from '@trip-planner/rules';
import { EditorsOnly } from '../common/access';
import { AuthoringRoutes } from './authoring.routes';

/** A ready-made trip starts unpublished; making it public publishes it. */
@EditorsOnly()
@Controller('editor/itineraries')
export class EditorItinerariesController extends AuthoringRoutes {
  protected readonly kind: ItineraryKind = 'curated';
}

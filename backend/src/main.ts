import { loadSettings } from './cli/load-settings';
import { reportFailure } from './cli/report-failure';
import { serve } from './serve';

loadSettings().then(serve).catch(reportFailure);

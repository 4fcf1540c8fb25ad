// A small script that the web page runs while the app's own is on its way.
import { showLastScreen } from './src/services/last-screen/show';

/** A browser reads its locale data on first use, which the app would otherwise wait for. */
function warmUp(): void {
  (0).toLocaleString();
  new Date().toLocaleDateString();
}

if (!showLastScreen(document.getElementById('root') as Element)) warmUp();

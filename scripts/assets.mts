// Regenerates the icons and sounds in android/ and ios/: npx tsx scripts/assets.mts
import {writeIcons} from './assets/Icons.mts';
import {writeSounds} from './assets/Sounds.mts';

await writeSounds();
await writeIcons();

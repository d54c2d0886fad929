import { Resvg } from '@resvg/resvg-js';

import { CORONA_IMAGE_EXTENT } from '../../../constants/corona';
import { SKY_COLORS } from '../../../constants/theme';
import { WIDGET_CORONA_EXTENT } from '../../../constants/widget';
import { renderCoronaPng } from '../corona';
import { writeProjectFile } from '../step';
import { ANDROID_RESOURCE_DIRECTORY, renderAndroidValues } from '../widgetResources';

/** WidgetKit rejects an image whose area is much larger than the widget's. */
const CORONA_SIZE_PX = 420;

/** The corona around a covered Sun, faded out at `WIDGET_CORONA_EXTENT`. */
function renderWidgetCorona(): Buffer {
  const extent = CORONA_IMAGE_EXTENT / WIDGET_CORONA_EXTENT;
  const corona = renderCoronaPng(Math.round(CORONA_SIZE_PX * extent));
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CORONA_SIZE_PX}" height="${CORONA_SIZE_PX}" viewBox="-1 -1 2 2">
      <radialGradient id="fade"><stop offset="0.7" stop-color="#fff"/><stop offset="1"/></radialGradient>
      <mask id="edge"><circle r="1" fill="url(#fade)"/></mask>
      <image x="${-extent}" y="${-extent}" width="${2 * extent}" height="${2 * extent}" mask="url(#edge)"
        href="data:image/png;base64,${corona.toString('base64')}"/>
      <circle r="${1 / WIDGET_CORONA_EXTENT}" fill="${SKY_COLORS.moon}"/>
    </svg>`;
  return new Resvg(svg).render().asPng();
}

export function runStep(): void {
  const corona = renderWidgetCorona();
  writeProjectFile('services/widget/ios/Assets.xcassets/Corona.imageset/corona.png', corona);
  writeProjectFile(`${ANDROID_RESOURCE_DIRECTORY}/drawable-nodpi/widget_corona.png`, corona);
  for (const [path, content] of Object.entries(renderAndroidValues())) {
    writeProjectFile(`${ANDROID_RESOURCE_DIRECTORY}/${path}`, content);
  }
}

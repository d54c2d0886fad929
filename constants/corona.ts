/** Half the width of assets/corona.png, in solar radii. */
export const CORONA_IMAGE_EXTENT = 3.2;

export const GLASSES_OFF = 'Totality. If no bright Sun shows, glasses off.';
export const GLASSES_ON = 'Glasses on. Put your glasses on now.';
export const TOTALITY_DUE = 'Totality is due now. Glasses stay on while any Sun shows.';

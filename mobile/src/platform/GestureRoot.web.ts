// Browsers have their own back gesture, so the library stays out of the web's script.
export { Fragment as GestureRoot } from 'react';

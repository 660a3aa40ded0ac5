import {createContext} from 'react';

/** The second under the chart's cursor, and the win chance then. */
export const CursorReading = createContext({timeSec: 0, p: 0.5});

/** The index of the moment whose card is shown. */
export const ChosenIndex = createContext(0);

/** In a transform, it has a browser move the view without painting it again. */
export const OWN_LAYER = {perspective: 1000};

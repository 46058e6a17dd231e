import {createContext, useContext} from 'react';

export const OpenSamplesContext = createContext<(() => void) | undefined>(
  undefined,
);

/** What opens the sample devices. Undefined among them. */
export const useOpenSamples = () => useContext(OpenSamplesContext);

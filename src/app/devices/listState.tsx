import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type {Narrowing} from './listHead';

export const EVERYTHING: Narrowing = {query: '', filter: 'all'};

function useOwnState() {
  const [narrowing, setNarrowing] = useState(EVERYTHING);
  /** The chosen serials, or undefined while nothing is being selected. */
  const [chosen, setChosen] = useState<string[]>();
  /** The site and number of devices that both were made for. */
  const lastListed = useRef('');
  return useMemo(
    () => ({narrowing, setNarrowing, chosen, setChosen, lastListed}),
    [narrowing, chosen],
  );
}

const ListState = createContext({} as ReturnType<typeof useOwnState>);

/** Holds the search and the selection, since turning a tablet moves the list to another pane. */
export const ListStateProvider = ({children}: {children: ReactNode}) => (
  <ListState value={useOwnState()}>{children}</ListState>
);

export const useListState = () => useContext(ListState);

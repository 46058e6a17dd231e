import {BROWSE_PATH} from './browser/hostCalls';
import type {Mdns} from './contracts';

export const mdns: Mdns = {
  browse(onRecord) {
    const events = new EventSource(BROWSE_PATH);
    events.onmessage = ({data}) => onRecord(JSON.parse(data));
    return () => events.close();
  },
};

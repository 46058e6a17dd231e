import {Banner, Card, EmptyState, Page, Row} from 'components';
import {devices} from 'devices';
import {useAppSelector} from 'hooks';
import {createContext} from 'react';
import {strings} from 'strings';
import {BoxBar} from './finishedList';
import type {ViewProps} from './props';

const words = strings.samples.labels;

interface SampleLabel {
  serial: string;
  name: string;
  setupCode: string;
}

/** The labels of devices that no camera can see. */
export const SampleLabels = createContext<SampleLabel[] | undefined>(undefined);

export function SampleLabelList({
  setup,
  state,
  onlySerial,
  labels,
}: ViewProps & {labels: SampleLabel[]}) {
  const saved = useAppSelector(devices.all);
  const offered = labels.filter(({serial}) =>
    onlySerial === undefined ? !saved[serial] : serial === onlySerial,
  );
  return (
    <Page>
      {offered.length === 0 ? (
        <EmptyState icon="qrcode" title={words.none} text={words.noneText} />
      ) : (
        <>
          <Banner tone="info" icon="camera-outline" text={words.hint} />
          <Card flush>
            {offered.map(({serial, name, setupCode}) => (
              <Row
                opens
                key={serial}
                icon="qrcode"
                title={name}
                detail={serial}
                onPress={() => setup.type(setupCode)}
              />
            ))}
          </Card>
        </>
      )}
      <BoxBar setup={setup} state={state} />
    </Page>
  );
}

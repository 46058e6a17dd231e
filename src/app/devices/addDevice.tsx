import {Button, Cluster, FloatingButton, Row, Sheet} from 'components';
import {useAppNavigation, useOpenSamples} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';

const words = strings.devices.list;

const SCAN = {icon: 'qrcode-scan', title: words.scan} as const;
const DISCOVER = {icon: 'radar', title: words.discover} as const;

/** The two ways to add a device, while there is none. */
export function AddButtons() {
  const navigation = useAppNavigation();
  const openSamples = useOpenSamples();
  return (
    <>
      <Cluster>
        <Button
          grow
          kind="tonal"
          {...DISCOVER}
          onPress={() => navigation.navigate('Discover')}
        />
        <Button grow {...SCAN} onPress={() => navigation.navigate('Scan')} />
      </Cluster>
      {openSamples && (
        <Button
          kind="text"
          icon="flask-outline"
          title={strings.samples.offer.title}
          onPress={openSamples}
        />
      )}
    </>
  );
}

/** The same two behind one button, once there is a list. */
export function AddButton() {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const open = (screen: 'Scan' | 'Discover') => () => {
    setIsOpen(false);
    navigation.navigate(screen);
  };
  return (
    <>
      <FloatingButton
        icon="plus"
        label={words.add}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet flush title={words.add} onClose={() => setIsOpen(false)}>
          <Row {...SCAN} detail={words.scanHint} onPress={open('Scan')} />
          <Row
            {...DISCOVER}
            detail={words.discoverHint}
            onPress={open('Discover')}
          />
        </Sheet>
      )}
    </>
  );
}

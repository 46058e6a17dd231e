import {FlashList} from '@shopify/flash-list';
import notices from 'assets/notices.json';
import {Page, Row, Sheet, Text} from 'components';
import {useState} from 'react';

export function NoticesScreen() {
  const [open, setOpen] = useState<(typeof notices.packages)[number]>();
  return (
    <Page list>
      <FlashList
        data={notices.packages}
        renderItem={({item}) => (
          <Row
            opens
            title={item.name}
            detail={[item.version, item.license].filter(Boolean).join(' · ')}
            onPress={() => setOpen(item)}
          />
        )}
      />
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(undefined)}>
          <Text variant="detail" selectable>
            {notices.texts[open.text] || open.license}
          </Text>
        </Sheet>
      )}
    </Page>
  );
}

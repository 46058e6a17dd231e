import {Card, Icon, Page, Row, Text} from 'components';
import type {ScreenProps} from 'runtime/routes';
import {Fragment, useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';

const words = strings.help;

export function HelpScreen({navigation}: ScreenProps<'Help'>) {
  const [open, setOpen] = useState<string>();
  return (
    <Page>
      <Card flush>
        {words.answers.map(({question, answer}) => (
          <Fragment key={question}>
            <Row
              title={question}
              expanded={question === open}
              trailing={
                <Icon
                  name={question === open ? 'chevron-up' : 'chevron-down'}
                />
              }
              onPress={() => setOpen(question === open ? undefined : question)}
            />
            {question === open && (
              <Text variant="detail" tone="muted" style={styles.answer}>
                {answer}
              </Text>
            )}
          </Fragment>
        ))}
      </Card>
      <Card flush>
        <Row
          opens
          icon="text-box-outline"
          title={words.log.title}
          detail={words.log.detail}
          onPress={() => navigation.navigate('Log')}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  answer: {paddingHorizontal: CARD.padding, paddingBottom: SPACE.m},
});

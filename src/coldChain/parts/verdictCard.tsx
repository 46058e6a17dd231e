import {Card, Icon, Line, Stack, Text, TONE_ICON} from 'components';
import type {ReactNode} from 'react';
import type {Tone} from 'types';

interface Props {
  /** What the verdict is on. */
  subject: string;
  tone: Tone;
  title: string;
  lines: string[];
  onPress?(): void;
  children?: ReactNode;
}

/** Longer titles are sentences, which would wrap at the size of a value. */
const SHORT_TITLE = 15;
/** Any larger, and "Incomplete" would break in two on a small phone. */
const LARGEST_TITLE = 1.4;

/** The answer, large, with its reasons below. */
export const VerdictCard = ({
  subject,
  tone,
  title,
  lines,
  onPress,
  children,
}: Props) => (
  <Card
    tone={tone}
    title={subject}
    onPress={onPress}
    label={[subject, title, ...lines].join('. ')}>
    <Line gap="s">
      <Icon name={TONE_ICON[tone]} size={32} tone={tone} />
      <Stack fill>
        <Text
          variant={title.length > SHORT_TITLE ? 'heading' : 'value'}
          maxFontSizeMultiplier={LARGEST_TITLE}
          tone={tone}>
          {title}
        </Text>
      </Stack>
      {onPress && <Icon name="chevron-right" />}
    </Line>
    <Stack gap="xs">
      {lines.map((line, index) =>
        index === 0 ? (
          <Text key={line}>{line}</Text>
        ) : (
          <Text key={line} variant="detail" tone="muted">
            {line}
          </Text>
        ),
      )}
    </Stack>
    {children}
  </Card>
);

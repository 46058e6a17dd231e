import {
  noteSchema,
  OUTCOMES,
  type Review,
  reviewSchema,
} from 'analysis/coldChain';
import {Card, Chips, FormField, Text} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {type Control, useController} from 'react-hook-form';
import {strings} from 'strings';
import {z} from 'zod';

const words = strings.coldChain;
const {record} = strings.report;
const {stock, caseNumber, outcome} = reviewSchema.shape;

const unlessEmpty = z.string().transform(text => text.trim() || undefined);

export const REVIEW = SIGNED.extend({
  note: z.string().trim().min(1, words.review.noNote).pipe(noteSchema),
  stock: unlessEmpty.pipe(stock),
  caseNumber: unlessEmpty.pipe(caseNumber),
  outcome: outcome.nullable().transform(chosen => chosen ?? undefined),
});

/** A later note starts with the stock and case of the one before. */
export const blankReview = (
  initials: string,
  before?: Review,
): z.input<typeof REVIEW> => ({
  initials,
  note: '',
  stock: before?.stock ?? '',
  caseNumber: before?.caseNumber ?? '',
  outcome: null,
});

interface Props {
  control: Control<z.input<typeof REVIEW>, unknown, z.output<typeof REVIEW>>;
  asksForStock: boolean;
}

export function ReviewForm({control, asksForStock}: Props) {
  const {field} = useController({control, name: 'outcome'});
  return (
    <Card>
      <FormField
        multiline
        control={control}
        name="note"
        label={words.review.note}
        maxLength={noteSchema.maxLength ?? undefined}
      />
      <InitialsField control={control} />
      {asksForStock && (
        <>
          <Text variant="detail" tone="muted">
            {words.record.optional}
          </Text>
          <FormField
            multiline
            control={control}
            name="stock"
            label={record.stock}
            maxLength={noteSchema.maxLength ?? undefined}
          />
          <FormField
            control={control}
            name="caseNumber"
            label={record.caseNumber}
            autoCorrect={false}
            maxLength={caseNumber.unwrap().maxLength ?? undefined}
          />
          <Text aria-hidden variant="label">
            {record.outcome}
          </Text>
          <Chips
            label={record.outcome}
            choices={OUTCOMES.map(value => ({
              value,
              title: record.outcomes[value],
            }))}
            value={field.value ?? undefined}
            onChange={chosen =>
              field.onChange(chosen === field.value ? null : chosen)
            }
          />
        </>
      )}
    </Card>
  );
}

import { type ReactElement, useState } from 'react';
import { type Itinerary, itineraryInputSchema } from '../../../../core/contract/itineraries';
import { LIMITS } from '../../../../core/contract/limits';
import { MonthPicker } from '../../../component/time/MonthPicker';
import { Button } from '../../../component/ui/Button';
import { Field } from '../../../component/ui/Field';
import { FieldError } from '../../../component/ui/FieldError';
import { useNow } from '../../../store/connection/clock';
import { plannableDays } from '../../../utils/days';
import { formatCounter } from '../../../utils/formatCounter';
import { useWrite } from '../writing/useWrite';

type Heading = Pick<Itinerary, 'name' | 'date'>;

const headingSchema = itineraryInputSchema.pick({ name: true, date: true });

interface Options {
  /** With no date, it is today. */
  initial?: Partial<Heading>;
  submitLabel: string;
  /** Gets the whole heading, and the part of it that the user changed. */
  save: (heading: Heading, changed: Partial<Heading>) => Promise<unknown>;
}

/** An itinerary's name and date, as the parts of a Sheet. */
export function useItineraryForm({ initial, submitLabel, save }: Options): {
  children: ReactElement;
  footer: ReactElement;
  dirty: boolean;
} {
  const range = plannableDays(useNow());
  const [changed, setChanged] = useState<Partial<Heading>>({});
  const draft = { name: initial?.name ?? '', date: initial?.date ?? range.first, ...changed };
  const { run, busy, refusal, clearRefusal } = useWrite(
    () => save(headingSchema.parse(draft), headingSchema.partial().parse(changed)),
    { reason: 'Sign in to keep an itinerary', check: () => headingSchema.parse(draft) },
  );

  function edit(change: Partial<Heading>): void {
    setChanged((current) => ({ ...current, ...change }));
    clearRefusal();
  }

  const nameError = refusal?.fields?.name;
  return {
    dirty: draft.name !== (initial?.name ?? ''),
    children: (
      <>
        <Field
          label="Name"
          placeholder="Saturday in SoHo"
          returnKeyType="done"
          value={draft.name}
          counter={formatCounter(draft.name, LIMITS.itineraryName)}
          error={nameError}
          onChangeText={(name) => edit({ name })}
        />
        <MonthPicker value={draft.date} range={range} onChange={(date) => edit({ date })} />
      </>
    ),
    footer: (
      <>
        {!nameError && <FieldError message={refusal?.message} />}
        <Button label={submitLabel} busy={busy} onPress={() => run()} />
      </>
    ),
  };
}

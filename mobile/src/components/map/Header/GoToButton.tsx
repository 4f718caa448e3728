import { useState } from 'react';
import { Question } from '@/components/modals/Question';
import { TypingSheet } from '@/components/modals/TypingSheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Field } from '@/components/shared/Field';
import { IconButton } from '@/components/shared/IconButton';
import { useMapAim } from '@/contexts/MapAimContext';
import { useSettings } from '@/contexts/SettingsContext';
import { readCoordinates, type Answers, type Option } from '@/domain/coordinates/readCoordinates';
import { formatPlace, formatWayTo } from '@/domain/coordinates/wayTo';
import { useAddCorners } from '@/hooks/map/useAddCorners';
import { useAttempt } from '@/hooks/useAttempt';
import type { LatLon } from '@/types/geometry';
import { Refusal } from '@/utils/refusal';

type Action = (places: LatLon[]) => unknown;

/** A long list scrolls inside the box, so that the message below it stays in view. */
const LIST_HEIGHT = { maxHeight: 120 };

/** Takes a place to go to, or a list of corners to draw. */
function GoToSheet({ onClose }: { onClose(): void }) {
  const { goTo, viewport } = useMapAim();
  const addCorners = useAddCorners();
  const { units } = useSettings().settings;
  const [text, setText] = useState('');
  /** `undefined` until the text turns out to need one. */
  const [zone, setZone] = useState<string>();
  const [asking, setAsking] = useState<{ options: Option[]; action: Action } | null>(null);
  const { attempt, failure, clearFailure } = useAttempt('Could not add the corners. Try again.');

  const submit = (action: Action, answers: Answers = { zone }) =>
    attempt(async () => {
      const reading = readCoordinates(text, answers);
      setAsking('options' in reading ? { ...reading, action } : null);
      if ('options' in reading) return;
      if ('problem' in reading) {
        if (reading.needsZone) setZone(zone ?? '');
        throw new Refusal(reading.problem);
      }
      await action(reading.places);
      onClose();
    });

  function goToOne(places: LatLon[]) {
    // Going to the first would close the sheet, and lose the rest.
    if (places.length > 1) throw new Refusal('This is a list of corners. Press Add corners to draw it.');
    goTo(places[0]!);
  }

  const typeInto = (set: (typed: string) => void) => (typed: string) => {
    set(typed);
    clearFailure();
  };

  function describe({ label, place }: Option): string {
    const view = viewport();
    return `${label}: ${formatPlace(place)}${view ? `, ${formatWayTo(place, view, units)} of the map's centre` : ''}.`;
  }

  return (
    <TypingSheet
      title="Go to coordinates"
      warning={text ? 'It has not been used.' : null}
      onClose={onClose}
      footer={
        <>
          <Button label="Add corners" look="outline" onPress={() => submit(addCorners)} />
          <ButtonRow>
            <Button label="Cancel" look="outline" onPress={onClose} />
            <Button label="Go" onPress={() => submit(goToOne)} />
          </ButtonRow>
        </>
      }
    >
      <Field
        label="Coordinates"
        value={text}
        placeholder="-15.7939, -47.8828, UTM, a map link, or a corner on each line"
        error={failure}
        multiline
        numberOfLines={4}
        style={LIST_HEIGHT}
        autoFocus
        autoCorrect={false}
        onChangeText={typeInto(setText)}
      />
      {zone !== undefined && (
        <Field
          label="UTM zone"
          value={zone}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={typeInto(setZone)}
        />
      )}
      {asking && (
        <Question
          title="Which is meant?"
          text={asking.options.map(describe).join('\n\n')}
          answers={asking.options.map(({ label, answers }) => ({
            label,
            onPress: () => submit(asking.action, answers),
          }))}
          onCancel={() => setAsking(null)}
        />
      )}
    </TypingSheet>
  );
}

export function GoToButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton look="onDark" icon="pin-drop" label="Go to coordinates" onPress={() => setOpen(true)} />
      {open && <GoToSheet onClose={() => setOpen(false)} />}
    </>
  );
}

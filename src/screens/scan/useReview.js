import {useState} from 'react';
import {useWorkspace} from '../../hooks/useWorkspace';
import {checkReading, confidenceOf, kindOfReading} from './readings';

/** The reader names a category by its preset, which the workspace may have deleted. */
function useFound({result: {category, ...found}}) {
  const {id} =
    useWorkspace().categories.find(
      ({kind, preset}) => kind === 'document' && preset === category?.value,
    ) ?? {};
  return {
    ...found,
    categoryId: id && {...category, value: id, alternatives: []},
  };
}

const isSure = (name, reading) => confidenceOf(reading) === 'high';

// It silences reminders, so only a tap on its own box ticks it.
const NEVER_UNASKED = 'autoRenewMonths';

/** A person's choices among the `wanted` values of a scan. */
export function useReview(scan, wanted, startsTicked = isSure) {
  const found = useFound(scan);
  const names = wanted.filter(name => found[name] || kindOfReading(name));
  const firstChoice = name => ({
    reading: found[name],
    value: found[name]?.value ?? null,
    isTicked:
      Boolean(found[name]) &&
      name !== NEVER_UNASKED &&
      startsTicked(name, found[name]),
  });
  const [changes, setChanges] = useState({});
  const [focus, setFocus] = useState(names[0]);
  const choices = Object.fromEntries(
    names.map(name => [name, {...firstChoice(name), ...changes[name]}]),
  );
  if (choices.currency) {
    // An amount without its currency would be saved as another amount.
    choices.currency.isTicked =
      changes.currency?.isTicked ?? choices.amount.isTicked;
  }
  const ticked = names.filter(name => choices[name].isTicked);
  const checked = name => checkReading(name, choices[name].value);
  const note = (name, change) =>
    setChanges(all => ({...all, [name]: {...all[name], ...change}}));
  const unticked = names.filter(
    name =>
      choices[name].value && !choices[name].isTicked && name !== NEVER_UNASKED,
  );

  return {
    scan,
    found,
    names,
    choices,
    focus,
    isValid: ticked.every(name => checked(name).success),
    errorOf: name =>
      ticked.includes(name) ? checked(name).error?.issues[0] : undefined,
    accepted: Object.fromEntries(
      ticked.map(name => [name, checked(name).data]),
    ),
    tickAll:
      unticked.length > 0 &&
      (() => unticked.forEach(name => note(name, {isTicked: true}))),
    change(name, change) {
      note(name, change);
      setFocus(name);
    },
  };
}

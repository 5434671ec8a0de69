// Turns the names in a sheet into the workspace's companies, branches, categories and people.
import {randomUUID} from 'node:crypto';
import {
  PRESETS,
  documentDefaultsOf,
  presetName,
} from '@foredue/domain/categories';
import {LANGUAGES} from '@foredue/domain/format';
import {comparable} from '@foredue/domain/search';
import {compact, memoize} from 'es-toolkit';

// A column with more names than this holds something other than categories.
const MAX_NEW_CATEGORIES = 30;

/** "Licences" and "License" are both the category "Licence". */
const categoryKeyOf = name =>
  comparable(name)
    .replace(/e?s$|e$/, '')
    .replace('licens', 'licenc');

const namesOf = category =>
  category.name
    ? [category.name]
    : LANGUAGES.map(language => presetName(language, category));

/** `known` is from ./workspace.js. What would have to be made is gathered in `additions`. */
export function createFiler(known, choices) {
  const additions = {companies: [], branches: [], categories: []};
  const room = {...known.room, categories: MAX_NEW_CATEGORIES};
  const namesInNotes = new Set();
  const keyOf = memoize(comparable);

  function findOrAdd(kind, isIt, values) {
    const found = known[kind].find(isIt) ?? additions[kind].find(isIt);
    if (!found && additions[kind].length < room[kind]) {
      additions[kind].push({id: randomUUID(), ...values});
      return additions[kind].at(-1);
    }
    return found;
  }

  const companyNamed = memoize(name =>
    findOrAdd('companies', each => keyOf(each.name) === keyOf(name), {name}),
  );
  const categoryNamed = memoize(name =>
    findOrAdd(
      'categories',
      each => namesOf(each).map(categoryKeyOf).includes(categoryKeyOf(name)),
      {name, kind: 'document'},
    ),
  );
  const branchNamed = (name, companyId) =>
    findOrAdd(
      'branches',
      each => each.companyId === companyId && keyOf(each.name) === keyOf(name),
      {name, companyId},
    );
  const personNamed = memoize(name =>
    known.people.find(each =>
      [each.displayName, each.email].map(keyOf).includes(keyOf(name)),
    ),
  );

  const defaultCompany = () =>
    known.companies.find(({id}) => id === choices.companyId) ??
    known.companies[0] ??
    additions.companies[0] ??
    companyNamed(known.workspace.name);
  const withPreset = wanted =>
    known.categories.find(({preset}) => preset && preset === wanted);
  const defaultCategory = () =>
    known.categories.find(({id}) => id === choices.categoryId) ??
    withPreset('other') ??
    categoryNamed(PRESETS.document.other[known.language]);

  /** A branch that only one company has tells the company. */
  function companyWithBranch(name) {
    const [branch, other] = known.branches.filter(
      each => keyOf(each.name) === keyOf(name),
    );
    return (
      branch &&
      !other &&
      known.companies.find(({id}) => id === branch.companyId)
    );
  }

  /** {values, names}. A name that cannot be made or found goes in the notes, so that no date is lost to it. */
  function file({
    values: {company, branch, category, responsible, ...values},
    categoryHint,
  }) {
    const ownCompany = company
      ? companyNamed(company)
      : branch && companyWithBranch(branch);
    const inCompany = ownCompany || defaultCompany();
    const inBranch = branch && inCompany && branchNamed(branch, inCompany.id);
    const ownCategory = category && categoryNamed(category);
    const inCategory =
      ownCategory || withPreset(categoryHint) || defaultCategory();
    const person = responsible && personNamed(responsible);

    const unplaced = compact([
      !ownCompany && company,
      !inBranch && branch,
      !ownCategory && category,
      !person && responsible,
    ]);
    unplaced.forEach(name => namesInNotes.add(name));
    return {
      values: {
        ...documentDefaultsOf(inCategory, known.workspace),
        currency: known.workspace.currency,
        ...values,
        ...(person && {responsibleUid: person.uid}),
        notes: compact([values.notes, unplaced.join(' · ')]).join('\n'),
        companyId: inCompany?.id,
        branchId: inBranch?.id ?? null,
        categoryId: inCategory.id,
      },
      names: {
        company: inCompany?.name,
        branch: inBranch?.name,
        category: inCategory.name ?? presetName(known.language, inCategory),
      },
      namesItsCompany: Boolean(ownCompany || choices.companyId),
      isReadOnly: inCompany?.readOnly || inBranch?.readOnly,
    };
  }

  return {
    file,
    additions,
    namesInNotes,
    defaults: () => ({
      companyId: defaultCompany()?.id,
      categoryId: defaultCategory().id,
    }),
  };
}

import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {filterCases, monthsOf} from '../../record/CaseFilter';
import {words} from '../../wording';
import {CaseList} from './CaseList';
import {FilterBar} from './FilterBar';

/**
 * The filter, and the `listed` cases that it leaves. In a `short` window it scrolls with them, which would else have no
 * room. The children follow the last case.
 */
export function FilteredCases({cases, listed, filter, short, arrivedId, navigation, onShowAll, children}) {
  const chooseMonth = () =>
    navigation.navigate('CaseMonths', {
      months: monthsOf(filterCases(cases, {...filter, month: null})),
      chosen: filter.month,
    });
  const filterBar = (
    <FilterBar
      filter={filter}
      count={listed.length}
      onKind={(kind) => navigation.setParams({kind})}
      onMonths={chooseMonth}
    />
  );
  const footer = (
    <>
      {listed.length === 0 && (
        <Message body={words.caseFilter.none}>
          <Pill testID="show-all" text={words.caseFilter.showAll} onTap={onShowAll} />
        </Message>
      )}
      {children}
    </>
  );
  return (
    <>
      {!short && filterBar}
      <CaseList cases={listed} header={short && filterBar} {...{arrivedId, navigation, footer}} />
    </>
  );
}

import {useState} from 'react';
import ChipGroup from '../../../components/inputs/ChipGroup';
import FilterRow from '../../../components/lists/FilterRow';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import Sheet from '../../../components/modals/Sheet';
import {ACTION_CATEGORIES} from './actionLabels';
import {formatGenericLabel} from './describeEvent';

const LABEL = 'Filter by action';

const CATEGORY_OPTIONS = ACTION_CATEGORIES.map(({name}, index) => ({
  value: index,
  label: name,
}));

const listSelections = ({name, labels}) => [
  {label: `Everything in ${name}`, actions: Object.keys(labels)},
  ...Object.entries(labels).map(([action, label]) => ({
    label: formatGenericLabel(label),
    actions: [action],
  })),
];

/** `selection` is {label, actions}, or undefined for every action. */
const ActionFilter = ({selection, onChange}) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [categoryIndex, setCategoryIndex] = useState(0);

  const handleSelect = nextSelection => {
    onChange(nextSelection);
    setIsSheetVisible(false);
  };

  return (
    <>
      <FilterRow
        label={LABEL}
        title={selection?.label ?? 'All actions'}
        isActive={Boolean(selection)}
        clearLabel="Show all actions"
        onClear={() => onChange(undefined)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isSheetVisible}
        title={LABEL}
        onClose={() => setIsSheetVisible(false)}>
        <ChipGroup
          label="Topic"
          options={CATEGORY_OPTIONS}
          value={categoryIndex}
          onChange={setCategoryIndex}
        />
        <ListSection>
          {listSelections(ACTION_CATEGORIES[categoryIndex]).map(option => (
            <ListRow
              key={option.label}
              title={option.label}
              hasChevron={false}
              onPress={() => handleSelect(option)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
};

export default ActionFilter;

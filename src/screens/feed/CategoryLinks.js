import {useNavigation} from '@react-navigation/native';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import {CATEGORIES} from '../../utils/categories';

/** One row for each category, which opens the feed filtered by it. */
const CategoryLinks = () => {
  const navigation = useNavigation();

  const openCategory = category =>
    navigation.popTo('Tabs', {screen: 'Feed', params: {category}});

  return (
    <ListSection title="Browse by topic">
      {CATEGORIES.map(({value, pluralLabel, icon, tone}) => (
        <ListRow
          key={value}
          icon={icon}
          tone={tone}
          title={pluralLabel}
          onPress={() => openCategory(value)}
        />
      ))}
    </ListSection>
  );
};

export default CategoryLinks;

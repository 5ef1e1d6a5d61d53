import Badge from '../../components/Badge';
import {getCategory} from '../../utils/categories';

const CategoryBadge = ({category}) => {
  const {label, icon, tone} = getCategory(category);

  return <Badge label={label} icon={icon} tone={tone} />;
};

export default CategoryBadge;

import AppText from '../../components/AppText';

const RosterIntroduction = () => (
  <>
    <AppText role="heading" aria-level={2} variant="pageTitle">
      Add everyone at once
    </AppText>
    <AppText color="textSecondary">
      Choose your member list, as an Excel or CSV file. You’ll see what would
      change before anything does. Importing never removes anyone or changes a
      role.
    </AppText>
  </>
);

export default RosterIntroduction;

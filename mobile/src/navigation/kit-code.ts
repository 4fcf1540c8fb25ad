// Importing this runs what most screens need, which the first one to open would otherwise wait for.
import '@cantera/domain/wording/catalog-labels';
import '../components/form/Field';
import '../components/form/TextBox';
import '../components/ui/Button';
import '../components/ui/Chip';
import '../components/ui/ListRow';
import '../components/ui/NothingHere';
import '../components/ui/Notice';
import '../components/ui/Pulse';
import '../components/ui/Scroller';
import '../components/ui/Skeleton';
import '../components/ui/Tag';
import '../i18n/career';
import '../i18n/offers';
import '../i18n/profile';
import '../i18n/search';
import '../i18n/sport';

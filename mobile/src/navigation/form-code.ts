// Importing this runs what every form needs, which the first one to open would otherwise wait for.
import '@cantera/domain/input/check';
import '@cantera/domain/profiles/inputs';
import '@cantera/domain/search/inputs';
import 'formik';

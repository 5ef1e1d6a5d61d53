import {createStateScenes} from '../support/stateScenes';

export default createStateScenes('home', {route: '/admin', role: 'admin'});

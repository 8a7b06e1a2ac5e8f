import { addTexts } from '.';
import { adminAreas } from './catalogues/adminAreas';

addTexts(adminAreas);

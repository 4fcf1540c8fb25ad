import type { AboutReply } from '@cantera/domain/catalog/replies';
import { visitorHttp } from './http';

export const fetchAbout = async (): Promise<AboutReply> => (await visitorHttp.get<AboutReply>('/about')).data;

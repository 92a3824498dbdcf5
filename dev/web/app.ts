import {createHttpBackend} from '@/api/httpBackend';

import {createSocketPushChannel} from '../../platform/socketPushChannel';
import {showApp} from './showApp';
import {browserFiles} from './standIns/documents';

const apiUrl = `${location.origin}/api`;

showApp(`phone-${new URLSearchParams(location.search).get('phone') ?? 1}`, {
  backend: createHttpBackend(apiUrl),
  pushChannelFor: token => createSocketPushChannel({apiUrl, token, platform: 'web'}),
  files: browserFiles(({path, ...request}) => fetch(apiUrl + path, request)),
});

import {createMemoryBackend} from '../../test/memory/backend';
import {seedDemoShop} from '../demo/seed';
import {localPushChannel} from '../localPushChannel';
import {showApp} from './showApp';
import {browserFiles} from './standIns/documents';

let pretendedTime: Date | undefined;
const backend = createMemoryBackend(() => pretendedTime ?? new Date());
await seedDemoShop({backend, createShop: backend.createShop, setClock: time => (pretendedTime = time)});

showApp('fake', {
  backend,
  pushChannelFor: token => localPushChannel(backend, token),
  files: browserFiles(request => backend.send(request).then(({status, body}) => Response.json(body, {status}))),
});

import {DEMO_PASSWORD, DEMO_STAFF} from '../demo/logins';

const fake = new URLSearchParams(location.search).has('fake');
document.querySelector('iframe')?.setAttribute('src', (fake ? '/fake.html' : '/app.html') + location.search);
// In-memory books belong to one page, so a second phone would not share them.
if (fake) document.querySelector('a')?.remove();

const logins = [...Object.entries(DEMO_STAFF).map(([role, {email}]) => [role, email]), ['password', DEMO_PASSWORD]];
document
  .querySelector('table')
  ?.insertAdjacentHTML('beforeend', logins.map(([name, value]) => `<tr><th>${name}<td>${value}`).join(''));

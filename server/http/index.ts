export { actorOf, bearerOf, hashKey, type Member, type SignedIn } from './access';
export { asJson } from './asJson';
export { sendFailure } from './failure';
export { readBody, refuseUnstorable } from './input';
export { observeRequests } from './observe';
export { PAGE_SIZE, pageOf } from './paging';
export { registerRoutes } from './register';
export { route, type Route } from './route';
export { serveWebApp } from './webApp';

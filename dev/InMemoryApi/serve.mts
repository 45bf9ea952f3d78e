// Serves the in-memory API with the test login. Its data ends with the process.
import {API_PORT} from '../Ports';
import testLogin from '../testLogin.json';
import {createHttpServer} from './HttpServer';
import {InMemoryAccount} from './InMemoryAccount';
import {InMemoryApiServer} from './InMemoryApiServer';

const api = new InMemoryApiServer();
api.accountsByEmail.set(testLogin.email, new InMemoryAccount(testLogin.password));
createHttpServer(api).listen(API_PORT, '127.0.0.1');

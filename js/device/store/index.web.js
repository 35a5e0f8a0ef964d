export {namedStore as openStore} from './NamedStore';

/** Asks the browser not to evict the store, which may prompt in Firefox. Resolves whether it agreed. */
export async function keepStore() {
  try {
    return (await navigator.storage.persisted()) || (await navigator.storage.persist());
  } catch {
    // Plain http has no storage manager.
    return false;
  }
}

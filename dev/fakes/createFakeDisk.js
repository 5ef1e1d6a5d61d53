import {getParentPath} from '../../src/services/filePaths';

/** Converts a file: URI to a path, and returns any other value unchanged. */
const parsePath = uri =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri;

/**
 * The files and directories that the fake modules share. Entries are saved in
 * `store` under their absolute path; a directory has no `bytes`.
 */
const createFakeDisk = store => {
  const getEntry = uri => {
    const entry = store.get(parsePath(uri));
    if (!entry) {
      throw new Error(`ENOENT: no such file or directory, open '${uri}'`);
    }
    return entry;
  };

  const listDescendants = path =>
    [...store.keys()].filter(key => key.startsWith(`${path}/`));

  const createDirectory = async path => {
    if (path && !store.has(path)) {
      await createDirectory(getParentPath(path));
      await store.set(path, {modifiedAtMs: Date.now()});
    }
  };

  const writeBytes = async (path, bytes) => {
    getEntry(getParentPath(path));
    await store.set(path, {bytes, modifiedAtMs: Date.now()});
  };

  return {
    getEntry,
    hasEntry: path => store.has(path),
    readBytes: uri => getEntry(uri).bytes,
    createDirectory,
    writeBytes,
    createFile: async (path, bytes) => {
      await createDirectory(getParentPath(path));
      await writeBytes(path, bytes);
    },
    listChildren: path =>
      listDescendants(path).filter(key => getParentPath(key) === path),
    removeEntry: async uri => {
      getEntry(uri);
      const paths = [parsePath(uri), ...listDescendants(parsePath(uri))];
      await Promise.all(paths.map(path => store.delete(path)));
    },
  };
};

export default createFakeDisk;

/** Moves a stored file that cannot be read out of the way, and says so. It is never overwritten. */
export const setAside = async ({Prefix, paths, onNotice}, file, what) => {
    const slash = file.lastIndexOf('/');
    const folder = `${paths.unreadable}/${Date.now()}`;

    await Prefix.makeDirectory(folder);
    await Prefix.move(file.slice(0, slash), folder, [file.slice(slash + 1)]);

    onNotice(`${what} was unreadable and has been set aside`);
};

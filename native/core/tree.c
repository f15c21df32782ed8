#include "tree.h"
#include "system.h"

#include <fcntl.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

int wrist_path_parse(wrist_path *path, const char *text) {
    size_t length = 0;

    *path = (wrist_path){.is_folder = text[0] && text[strlen(text) - 1] == '/'};

    if (text[0] == '/') {
        return EINVAL;
    }

    for (size_t size; *text; text += size + strspn(text + size, "/")) {
        size = strcspn(text, "/");

        if (size == 1 && text[0] == '.') {
            continue;
        }

        if (size == 2 && text[0] == '.' && text[1] == '.') {
            return EINVAL;
        }

        path->name_at = length + (length > 0);

        if (size > WRIST_MAX_NAME || path->name_at + size > WRIST_MAX_PATH || ++path->depth > WRIST_MAX_DEPTH) {
            return ENAMETOOLONG;
        }

        path->text[length] = '/';
        memcpy(path->text + path->name_at, text, size);
        length = path->name_at + size;
    }

    return 0;
}

bool wrist_paths_check(char *const *paths, size_t count, wrist_error *error) {
    for (size_t i = 0; i < count; i++) {
        wrist_path path;
        int problem = wrist_path_parse(&path, paths[i]);

        if (problem || path.depth == 0) {
            return wrist_fail(error, problem ? problem : EINVAL, "\"%s\" is not a path inside the folder", paths[i]);
        }
    }

    return true;
}

void wrist_path_ascend(wrist_path *path) {
    path->text[path->name_at > 0 ? path->name_at - 1 : 0] = '\0';

    const char *slash = strrchr(path->text, '/');

    path->name_at = slash ? (size_t)(slash + 1 - path->text) : 0;
    path->depth--;
    path->is_folder = true;
}

int wrist_open_folder(int parent, const char *name) {
    return openat(parent, name, O_RDONLY | O_DIRECTORY | O_NOFOLLOW | O_CLOEXEC);
}

bool wrist_tree_open(wrist_tree *tree, const char *root) {
    *tree = (wrist_tree){.root = open(root, O_RDONLY | O_DIRECTORY | O_CLOEXEC), .parent = -1};

    return tree->root >= 0;
}

bool wrist_tree_make(wrist_tree *tree, const char *root, wrist_error *error) {
    *tree = (wrist_tree){.root = -1, .parent = -1};

    return wrist_make_directory(root, error) && (wrist_tree_open(tree, root) || wrist_fail(error, errno, "Cannot open %s", root));
}

void wrist_tree_close(wrist_tree *tree) {
    wrist_close(&tree->parent);
    wrist_close(&tree->root);
}

static int descend(wrist_tree *tree, int from, const char *name, bool create) {
    int folder = wrist_open_folder(from, name);

    if (folder >= 0 || errno != ENOENT || !create) {
        return folder;
    }

    if (mkdirat(from, name, WRIST_FOLDER_MODE) != 0 && errno != EEXIST) {
        return -1;
    }

    tree->folders_made++;

    return wrist_open_folder(from, name);
}

int wrist_tree_parent(wrist_tree *tree, const wrist_path *path, bool create) {
    if (tree->parent >= 0 && tree->parent_length == path->name_at && memcmp(tree->parent_path, path->text, path->name_at) == 0) {
        return tree->parent;
    }

    wrist_close(&tree->parent);

    if (path->name_at == 0) {
        return tree->root;
    }

    for (size_t at = 0, size; at < path->name_at; at += size + 1) {
        char name[WRIST_MAX_NAME + 1] = {0};

        size = strcspn(path->text + at, "/");
        memcpy(name, path->text + at, size);

        int next = descend(tree, at == 0 ? tree->root : tree->parent, name, create);

        wrist_close(&tree->parent);
        tree->parent = next;

        if (next < 0) {
            return -1;
        }
    }

    tree->parent_length = path->name_at;
    memcpy(tree->parent_path, path->text, path->name_at);

    return tree->parent;
}

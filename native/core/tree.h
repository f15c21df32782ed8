// Reaches paths below a folder one component at a time, so that no symbolic link is followed.
#ifndef WRIST_TREE_H
#define WRIST_TREE_H

#include "wrist.h"

enum {
    WRIST_MAX_PATH = 1024,
    WRIST_MAX_NAME = 255,
    WRIST_MAX_DEPTH = 32,
    WRIST_FOLDER_MODE = 0700,
};

/** A relative path with no empty, "." or ".." component, and no trailing '/'. */
typedef struct {
    char text[WRIST_MAX_PATH + 1];
    size_t name_at; // Where the last component starts.
    int depth;      // The number of components: 0 for the root itself.
    bool is_folder; // It was written with a trailing '/'.
} wrist_path;

/** Returns 0, EINVAL for a path that is absolute or has "..", or ENAMETOOLONG. */
int wrist_path_parse(wrist_path *path, const char *text);

/** Checks that every path parses and names something below the root. */
bool wrist_paths_check(char *const *paths, size_t count, wrist_error *error);

static inline const char *wrist_path_name(const wrist_path *path) {
    return path->text + path->name_at;
}

/** Drops the last component. */
void wrist_path_ascend(wrist_path *path);

/** Keeps the last parent open, since paths come folder by folder. */
typedef struct {
    int root;
    int parent;
    size_t parent_length;
    char parent_path[WRIST_MAX_PATH + 1];
    size_t folders_made;
} wrist_tree;

/** Opens `root`, making it if it is missing. The root itself may be a link. A tree that failed to open may be closed. */
bool wrist_tree_make(wrist_tree *tree, const char *root, wrist_error *error);

// The functions below set errno on failure.

bool wrist_tree_open(wrist_tree *tree, const char *root);
void wrist_tree_close(wrist_tree *tree);

/** Returns the folder that holds `path`, or -1: with ENOTDIR if a link or file is in the way. The tree owns it until the next call. */
int wrist_tree_parent(wrist_tree *tree, const wrist_path *path, bool create);

int wrist_open_folder(int parent, const char *name);

/** Returns 1, 0, or -1 on failure. */
int wrist_folder_is_empty(int parent, const char *name);

/** Removes all that is in an open folder. */
bool wrist_empty_folder(int folder);

#endif

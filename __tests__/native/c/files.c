#include "check.h"

#include <fcntl.h>
#include <sys/resource.h>
#include <sys/stat.h>

static wrist_error error;

static void make_archive(void) {
    CHECK(system("mkdir -p tree/a/b tree/empty && head -c 600000 /dev/urandom > tree/a/b/big && echo hi > tree/small && ln -s ../small tree/a/link"
                 " && tar czf good.tgz -C tree .") == 0);
}

static bool unpack(wrist_strings *written) {
    return wrist_unpack("good.tgz", "staging", 1e6, (wrist_progress){0}, written, &error);
}

static bool failed_with(const char *code) {
    return strcmp(error.code, code) == 0;
}

TEST(a_full_disk_leaves_nothing_half_written) {
    wrist_strings written = {0};

    make_archive();
    CHECK(wrist_write_file("state", "old", 3, &error));

    int entries = count_entries(".");

    fill_disk_after(2);
    CHECK(!wrist_write_file("state", "newer", 5, &error) && failed_with("ENOSPC") && count_entries(".") == entries);

    fill_disk_after(300000);
    CHECK(!unpack(&written) && failed_with("ENOSPC") && strcmp(error.message, "Cannot write a/b/big: No space left on device") == 0);
    CHECK(written.count == 0 && count_entries("staging") == 0);

    fill_disk_after(-1);
    CHECK(system("[ $(cat state) = old ]") == 0);
}

TEST(unpacking_survives_running_out_of_memory) {
    wrist_strings written = {0};
    int allowed = 0;

    make_archive();

    for (fail_after(allowed); !unpack(&written); fail_after(++allowed)) {
        CHECK(end_failing() && failed_with("ENOMEM") && written.count == 0 && (!exists("staging") || count_entries("staging") == 0));
    }

    CHECK(!end_failing() && allowed > 5 && written.count == 4);
    wrist_strings_free(&written);
}

TEST(a_package_is_installed_and_removed_without_root) {
    wrist_strings written = {0};

    give_up_root();
    make_archive();

    CHECK(unpack(&written) && chmod("staging/small", 0100) == 0);
    CHECK(wrist_move("staging", "usr", written.items, written.count, &error));
    CHECK(chmod("usr/small", 0600) == 0 && system("diff -r tree usr") == 0);
    CHECK(wrist_remove_files("usr", written.items, written.count, &error) && count_entries("usr") == 0);
    wrist_strings_free(&written);
}

TEST(read_only_folders_are_removed_and_a_link_to_one_is_not_followed) {
    struct stat kept;

    give_up_root();
    CHECK(system("mkdir -p home tree/a/b && touch tree/a/b/file && ln -s ../../home tree/a/link && chmod 500 home tree/a tree && chmod 0 tree/a/b") == 0);

    CHECK(wrist_remove_tree("tree", &error) && !exists("tree"));
    CHECK(stat("home", &kept) == 0 && (kept.st_mode & 0777) == 0500);
}

TEST(a_folder_that_is_not_ours_to_change_gives_the_reason) {
    give_up_root();
    CHECK(system("mkdir locked && touch locked/file && chmod 500 locked") == 0);

    CHECK(!wrist_remove_files("locked", (char *[]){"file"}, 1, &error) && failed_with("EACCES"));
    CHECK(!wrist_remove_tree("locked/file", &error) && failed_with("EACCES"));
    CHECK(!wrist_make_directory("locked/a/b", &error) && failed_with("EACCES"));
    CHECK(chmod("locked", 0700) == 0);
}

TEST(a_tree_far_deeper_than_the_descriptor_limit_is_removed) {
    int start = open(".", O_RDONLY);

    CHECK(system("mkdir -p deep/.deep-0/taken && touch deep/.deep-1") == 0);

    for (int level = 0; level < 3000; level++) {
        CHECK(chdir("deep") == 0 && mkdir("deep", 0700) == 0);
    }

    CHECK(fchdir(start) == 0 && close(start) == 0 && setrlimit(RLIMIT_NOFILE, &(struct rlimit){64, 64}) == 0);
    CHECK(wrist_remove_tree("deep", &error) && !exists("deep"));
}

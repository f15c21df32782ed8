// confine FILE ARGV0 ARGUMENT…: executes FILE under the model of Android's rules for an app.
#include <errno.h>
#include <fcntl.h>
#include <linux/filter.h>
#include <linux/landlock.h>
#include <linux/seccomp.h>
#include <stddef.h>
#include <sys/ioctl.h>
#include <sys/prctl.h>
#include <sys/syscall.h>
#include <unistd.h>
#include "guest.h"

#define LOAD(field) BPF_STMT(BPF_LD | BPF_W | BPF_ABS, offsetof(struct seccomp_data, field))
#define RETURN(action) BPF_STMT(BPF_RET | BPF_K, action)
#define WHEN(test, value, action) BPF_JUMP(BPF_JMP | test | BPF_K, value, 0, 1), RETURN(action)
#define UNLESS(test, value, action) BPF_JUMP(BPF_JMP | test | BPF_K, value, 1, 0), RETURN(action)
#define ALLOW(value) WHEN(BPF_JEQ, value, SECCOMP_RET_ALLOW),
#define DENIED (SECCOMP_RET_ERRNO | EACCES)
#define INSTALL(rules, flags) MUST(syscall(SYS_seccomp, SECCOMP_SET_MODE_FILTER, flags, &(struct sock_fprog){sizeof rules / sizeof *rules, rules}))

// Android's own filter: SIGSYS for any call that is not listed.
static struct sock_filter system_calls[] = {
    LOAD(nr),
#include "allowlist.h"
    RETURN(SECCOMP_RET_TRAP),
};

// What SELinux denies: hard links, and all but a few of the terminal's requests.
static struct sock_filter denials[] = {
    LOAD(nr),
    WHEN(BPF_JEQ, SYS_linkat, DENIED),
    UNLESS(BPF_JEQ, SYS_ioctl, SECCOMP_RET_ALLOW),
    LOAD(args[1]),
    UNLESS(BPF_JGE, TCGETS, SECCOMP_RET_ALLOW),
    WHEN(BPF_JGT, TIOCGICOUNT, SECCOMP_RET_ALLOW),
    ALLOW(TIOCOUTQ) ALLOW(FIOCLEX) ALLOW(FIONCLEX) ALLOW(TCGETS) ALLOW(TCSETS) ALLOW(TCSETSW) ALLOW(TCSETSF)
    ALLOW(TIOCGWINSZ) ALLOW(TIOCSWINSZ) ALLOW(TIOCSCTTY) ALLOW(TCFLSH) ALLOW(TIOCSPGRP) ALLOW(TIOCGPGRP)
    // Sockets and pipes use these too, and a filter cannot tell them from a terminal.
    ALLOW(FIONREAD) ALLOW(FIONBIO) ALLOW(FIOASYNC)
    RETURN(DENIED),
};

static void permit(int ruleset, unsigned long long access, const char *folder)
{
    struct landlock_path_beneath_attr rule = {access, MUST(open(folder, O_PATH | O_CLOEXEC))};

    MUST(syscall(SYS_landlock_add_rule, ruleset, LANDLOCK_RULE_PATH_BENEATH, &rule, 0));
}

// Like Android, Landlock denies execve but not mmap with PROT_EXEC. It also denies moves between folders unless they are permitted.
static void deny_exec_in_app_data(void)
{
    struct landlock_ruleset_attr handled = {.handled_access_fs = LANDLOCK_ACCESS_FS_EXECUTE | LANDLOCK_ACCESS_FS_REFER};
    int ruleset = MUST(syscall(SYS_landlock_create_ruleset, &handled, sizeof handled, 0));

    permit(ruleset, LANDLOCK_ACCESS_FS_EXECUTE, "/data/app");
    permit(ruleset, LANDLOCK_ACCESS_FS_EXECUTE, "/system");
    permit(ruleset, LANDLOCK_ACCESS_FS_REFER, FILES);
    MUST(syscall(SYS_landlock_restrict_self, ruleset, 0));
}

int main(int argc, char **argv)
{
    if (argc < 3) {
        return 2;
    }

    MUST(prctl(PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0));
    deny_exec_in_app_data();
    INSTALL(denials, 0);
    INSTALL(system_calls, SECCOMP_FILTER_FLAG_LOG);

    return MUST(execv(argv[1], argv + 2));
}

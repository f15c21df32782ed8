// The system calls that Android 13's seccomp filter lets an app make. Any other kills the process with SIGSYS.
// The facts are bionic's: SYSCALLS.TXT, less SECCOMP_BLOCKLIST_APP.TXT, plus the two SECCOMP_ALLOWLIST files.
// Calls that nothing here needs (asynchronous I/O, profiling) are left out, which errs on the safe side.
import {execFileSync} from 'node:child_process';

const EVERYWHERE = `
    accept4 bind brk capget capset chdir clock_getres clock_gettime clock_nanosleep clone close connect copy_file_range dup dup3
    epoll_create1 epoll_ctl epoll_pwait eventfd2 execve execveat exit exit_group faccessat fallocate fchdir fchmod fchmodat fchownat fcntl
    fdatasync fgetxattr flistxattr flock fremovexattr fsetxattr fsync futex getcpu getcwd getdents64 getitimer getpeername getpgid getpid
    getppid getpriority getrandom getrusage getsid getsockname getsockopt gettid gettimeofday getuid getxattr inotify_add_watch
    inotify_init1 inotify_rm_watch ioctl kill lgetxattr linkat listen listxattr llistxattr lremovexattr lseek lsetxattr madvise membarrier
    memfd_create mincore mkdirat mknodat mlock mlockall mprotect mremap msync munlock munlockall munmap nanosleep openat personality pipe2
    ppoll prctl pread64 preadv preadv2 prlimit64 process_vm_readv process_vm_writev pselect6 ptrace pwrite64 pwritev pwritev2 read readahead
    readlinkat readv recvfrom recvmmsg recvmsg removexattr renameat renameat2 restart_syscall rt_sigaction rt_sigpending rt_sigprocmask
    rt_sigqueueinfo rt_sigreturn rt_sigsuspend rt_sigtimedwait rt_tgsigqueueinfo sched_get_priority_max sched_get_priority_min
    sched_getaffinity sched_getattr sched_getparam sched_getscheduler sched_rr_get_interval sched_setaffinity sched_setattr sched_setparam
    sched_setscheduler sched_yield seccomp sendfile sendmmsg sendmsg sendto set_tid_address setitimer setns setpgid setpriority setrlimit
    setsid setsockopt setxattr shutdown sigaltstack signalfd4 socket socketpair splice statx symlinkat sync sysinfo tee tgkill timer_create
    timer_delete timer_getoverrun timer_gettime timer_settime timerfd_create timerfd_gettime timerfd_settime times tkill truncate umask
    uname unlinkat unshare utimensat vmsplice wait4 waitid write writev`;

const ON_32_BITS = `
    __ARM_NR_cacheflush __ARM_NR_set_tls _llseek _newselect access arm_fadvise64_64 clock_getres_time64 clock_gettime64
    clock_nanosleep_time64 creat dup2 epoll_create epoll_wait eventfd fchown32 fcntl64 fork fstat64 fstatat64 fstatfs64 ftruncate64
    futex_time64 getegid32 geteuid32 getgid32 getgroups32 getresgid32 getresuid32 getuid32 inotify_init lstat64 mkdir mmap2 pipe poll
    ppoll_time64 pselect6_time64 recvmmsg_time64 rename rt_sigtimedwait_time64 sched_rr_get_interval_time64 sendfile64 setresuid32 sigaction
    sigreturn stat64 statfs64 sync_file_range2 timer_gettime64 timer_settime64 timerfd_gettime64 timerfd_settime64 truncate64 ugetrlimit
    unlink utimensat_time64`;

const ON_64_BITS = `
    fadvise64 fchown fstat fstatfs ftruncate getegid geteuid getgid getgroups getresgid getresuid getrlimit mmap newfstatat setresuid
    statfs sync_file_range`;

const OUTSIDE_AARCH64 = 'getdents open readlink vfork';

const ALLOWED = {
    arm: [EVERYWHERE, ON_32_BITS, OUTSIDE_AARCH64],
    aarch64: [EVERYWHERE, ON_64_BITS],
    x86_64: [EVERYWHERE, ON_64_BITS, OUTSIDE_AARCH64, 'arch_prctl'],
};

export const allowedSyscalls = (arch) => ALLOWED[arch].join(' ').trim().split(/\s+/);

/** The list as C text, one `ALLOW(number)` a line. The numbers are the kernel's, since musl renames some calls. */
export const allowlistHeader = (target) => {
    const lines = allowedSyscalls(target.arch).map((name) => `ALLOW(${name.startsWith('__') ? name : `__NR_${name}`})`);

    return execFileSync(target.compiler, ['-E', '-P', '-imacros', 'asm/unistd.h', '-'], {input: lines.join('\n'), encoding: 'utf8'});
};

# libwristcore.so: the C core with its JNI binding. Gradle builds it for the watch, and the tests for the computer's JVM.
cmake_minimum_required(VERSION 3.13)
project(wristcore C)

file(GLOB WRISTCORE_SOURCES CONFIGURE_DEPENDS core/*.c jni/*.c)

add_library(wristcore SHARED ${WRISTCORE_SOURCES})
set_target_properties(wristcore PROPERTIES C_STANDARD 11 C_VISIBILITY_PRESET hidden)
target_include_directories(wristcore PRIVATE core)
target_compile_definitions(wristcore PRIVATE _GNU_SOURCE)
target_compile_options(wristcore PRIVATE -Wall -Wextra)

# A 64-bit device may have 16 KB pages.
target_link_options(wristcore PRIVATE -Wl,--no-undefined -Wl,-z,max-page-size=16384)
target_link_libraries(wristcore PRIVATE z)

# bionic has all of this built in.
if(NOT ANDROID)
    target_include_directories(wristcore PRIVATE $ENV{JAVA_HOME}/include $ENV{JAVA_HOME}/include/linux)
    target_link_libraries(wristcore PRIVATE pthread util)
endif()

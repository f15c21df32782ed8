cmake_minimum_required(VERSION 3.13)

# React Native loads the library of this name at start-up.
project(appmodules)

# The core comes first, so that React Native's flags stay out of it.
add_subdirectory(${CMAKE_CURRENT_SOURCE_DIR}/../../../../../native core)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

#!/usr/bin/env node
import '../dist/photovideo.js'

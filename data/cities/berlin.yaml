id: berlin
name: Berlin
countryCode: DE
lat: 52.5170
lon: 13.3889
timeZone: Europe/Berlin
summary: A once-divided capital that tells its hard history openly, with great museums by day and bars that stay open until morning.
signatureId: berlin-brandenburg-gate
roomPrices: { backpacker: 65, comfort: 135, luxury: 340 }
districts:
  - { name: Mitte, lat: 52.5235, lon: 13.4000 }
  - { name: Kreuzberg, lat: 52.4990, lon: 13.4150 }
  - { name: Prenzlauer Berg, lat: 52.5390, lon: 13.4200 }
  - { name: Friedrichshain, lat: 52.5120, lon: 13.4540 }
  - { name: Charlottenburg, lat: 52.5060, lon: 13.3200 }
  - { name: Schöneberg, lat: 52.4950, lon: 13.3520 }
  - { name: Neukölln, lat: 52.4850, lon: 13.4330 }
attractions:
  - id: berlin-brandenburg-gate
    name: Brandenburg Gate
    localName: Brandenburger Tor
    category: architecture
    kind: gate
    lat: 52.5163
    lon: 13.3777
    address: Pariser Platz
    visitMinutes: 20
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The last of Berlin's city gates was finished in 1791, modelled on the entrance to the
      Acropolis. Napoleon carried its four-horse chariot off to Paris, and from 1961 to 1989 the
      whole structure stood stranded in the border zone beside the Wall. You cannot climb it, so a
      visit is short: walk between the columns and look east along Unter den Linden.
    highlights:
      - The Quadriga, seen from Pariser Platz
      - The double row of cobbles on the west side that marks the Wall
    tips:
      - Come early for an empty square, or after dark for the floodlights.
    wikidata: Q82425
  - id: berlin-reichstag
    name: Reichstag
    localName: Reichstagsgebäude
    category: architecture
    kind: building
    lat: 52.5186
    lon: 13.3761
    address: Platz der Republik 1
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Mo-Su 08:00-24:00; Dec 24 off'
    stepFree: full
    website: https://www.bundestag.de
    description: >-
      Germany's parliament meets in a building of 1894 that was burnt in 1933, stormed in 1945 and
      rebuilt by Norman Foster after reunification. Visitors take a lift to the roof, then follow a
      spiral ramp up inside the glass dome, with the debating chamber below their feet. A free
      audio guide names each landmark as it comes into view.
    highlights:
      - The mirrored cone that lights the chamber
      - The roof terrace above the Tiergarten
    tips:
      - Register online well ahead and bring your passport.
      - Last entry is at 21:45, and the dome shuts for cleaning on some weeks.
    wikidata: Q151897
  - id: berlin-holocaust-memorial
    name: Memorial to the Murdered Jews of Europe
    localName: Denkmal für die ermordeten Juden Europas
    aliases:
      - Holocaust Memorial
    category: history
    kind: monument
    lat: 52.5139
    lon: 13.3787
    address: Cora-Berliner-Straße 1
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.stiftung-denkmal.de
    description: >-
      Peter Eisenman set 2,711 concrete slabs in rows across a whole city block. They begin at
      ankle height, but the ground sinks as you walk in until they close overhead and the street
      noise fades. The field itself explains nothing; the information centre underneath does,
      through the letters, diaries and family photographs of people who were killed. Make time for
      both.
    highlights:
      - The deep centre of the field
      - The Room of Names
    tips:
      - The information centre opens 10:00 to 18:00 and is closed on Mondays.
      - Do not climb on the slabs.
  - id: berlin-neues-museum
    name: Neues Museum
    aliases:
      - Museum Island
    category: museums
    kind: museum
    lat: 52.5202
    lon: 13.3976
    address: Bodestraße 1-3, Museum Island
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 14
    hours: 'Tu-Su 10:00-18:00; Dec 24 off'
    stepFree: full
    website: https://www.smb.museum
    description: >-
      The painted bust of Nefertiti has a domed room to herself here, at the head of a large
      Egyptian collection and floors of European prehistory. The building is half the reason to
      come: it stood as a bombed ruin for sixty years, and David Chipperfield's repair left the
      scorched columns and broken frescoes showing. If you pick one museum on the island, pick
      this.
    highlights:
      - The bust of Nefertiti
      - The Bronze Age Golden Hat
      - The rebuilt main staircase
    tips:
      - A Museum Island day ticket pays for itself with a second museum.
      - Photography is not allowed in Nefertiti's room.
    wikidata: Q157316
  - id: berlin-east-side-gallery
    name: East Side Gallery
    category: history
    kind: monument
    lat: 52.5031
    lon: 13.4447
    wide: true
    address: Mühlenstraße
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    website: https://www.stiftung-berliner-mauer.de
    description: >-
      The longest surviving stretch of the Berlin Wall runs for 1.3 kilometres beside the Spree. In
      1990 more than a hundred artists from around the world painted its eastern face, and most of
      the murals have since been repainted. It shows the joy of the Wall's fall better than the
      fear of living with it. Finish at the red-brick towers of the Oberbaum Bridge.
    highlights:
      - Dmitri Vrubel's Brezhnev and Honecker kiss
      - Birgit Kinder's Trabant bursting through the Wall
    tips:
      - Start at Ostbahnhof and walk one way to Warschauer Straße.
    wikidata: Q313746
  - id: berlin-berlin-wall-memorial
    name: Berlin Wall Memorial
    localName: Gedenkstätte Berliner Mauer
    category: history
    kind: monument
    lat: 52.5350
    lon: 13.3897
    address: Bernauer Straße 111
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:00-22:00'
    stepFree: full
    website: https://www.stiftung-berliner-mauer.de
    description: >-
      On Bernauer Straße the house fronts were the border, and in 1961 people jumped from their
      windows to reach the West. The former death strip is now an open-air exhibition, with escape
      tunnels traced in the grass and one section kept at full depth: two walls, raked sand, lamps
      and a watchtower. Nowhere else makes it so clear how the Wall worked.
    highlights:
      - The preserved border strip from the viewing tower
      - The Window of Remembrance
      - The Chapel of Reconciliation
    tips:
      - The documentation centre and its tower open 10:00 to 18:00 and close on Mondays.
    wikidata: Q95517
  - id: berlin-topography-of-terror
    name: Topography of Terror
    localName: Topographie des Terrors
    category: history
    kind: museum
    lat: 52.5067
    lon: 13.3836
    address: Niederkirchnerstraße 8
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-20:00; Jan 01,Dec 24,Dec 31 off'
    stepFree: full
    website: https://www.topographie.de
    description: >-
      The Gestapo and the SS leadership had their headquarters on this plot, now left as bare
      gravel around a low grey pavilion. Inside, photographs and documents in German and English
      set out who planned the persecution and how it was run. There are few objects and a great
      deal of reading. Outside, excavated cellar walls lie directly beneath a long piece of the
      Berlin Wall.
    highlights:
      - The trench along the excavated cellars
      - About 200 metres of unrestored Wall
    tips:
      - The photographs are too harsh for young children.
  - id: berlin-checkpoint-charlie
    name: Checkpoint Charlie
    category: history
    kind: monument
    lat: 52.5075
    lon: 13.3903
    address: Friedrichstraße 43-45
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Foreigners and Allied soldiers crossed between the American and Soviet sectors here, and in
      October 1961 tanks of the two powers faced each other across the junction. The white guard
      hut and its sandbags are replicas, hemmed in by souvenir shops and fast food. It deserves a
      short stop on the way elsewhere, mostly for the free panels that recount the escapes.
    highlights:
      - The copy of the sign announcing the end of the American sector
      - The paired portraits of two soldiers above the street
    tips:
      - Keep clear of the shell-game players, and watch for traffic around the hut.
    wikidata: Q68689
  - id: berlin-berlin-cathedral
    name: Berlin Cathedral
    localName: Berliner Dom
    category: architecture
    kind: church
    lat: 52.5192
    lon: 13.4011
    address: Am Lustgarten
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 15
    hours: 'Mo-Fr 09:00-18:00; Sa 09:00-17:00; Su 12:00-17:00'
    stepFree: partial
    website: https://www.berlinerdom.de
    description: >-
      Kaiser Wilhelm II wanted a Protestant answer to St Peter's, and got this heavy, green-domed
      church on Museum Island in 1905. The interior is all gilt, marble and mosaic, with a Sauer
      organ of more than 7,000 pipes and the ceremonial coffins of Prussian rulers. About 270 steps
      lead to a walkway around the dome, which looks straight down on the museums and the river.
    highlights:
      - The dome walkway
      - The gilded sarcophagi of Frederick I and Sophie Charlotte
    tips:
      - Sightseeing stops for services and concerts, so check the day's times.
    wikidata: Q154563
  - id: berlin-tv-tower
    name: TV Tower
    localName: Berliner Fernsehturm
    aliases:
      - Fernsehturm
    category: viewpoints
    kind: tower
    lat: 52.5208
    lon: 13.4094
    address: Panoramastraße 1A
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 28
    hours: 'Mar-Oct Mo-Su 09:00-23:00; Nov-Feb Mo-Su 10:00-23:00'
    stepFree: none
    website: https://tv-turm.de
    description: >-
      East Germany raised this 368-metre needle beside Alexanderplatz in 1969, and it is still the
      tallest structure in the country. A lift takes about forty seconds to reach the enclosed deck
      inside the steel sphere, 203 metres up. From there the socialist avenues and the older
      courtyard blocks are easy to tell apart. It is dear, and only worth it in clear weather.
    highlights:
      - The view down Karl-Marx-Allee
      - The revolving restaurant above the deck
    tips:
      - Book a timed ticket to avoid a long wait.
      - Wheelchair users are not admitted, because of evacuation rules.
    wikidata: Q151356
  - id: berlin-alte-nationalgalerie
    name: Alte Nationalgalerie
    aliases:
      - Old National Gallery
    category: museums
    kind: gallery
    lat: 52.5208
    lon: 13.3984
    address: Bodestraße 1-3, Museum Island
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 14
    hours: 'Tu-Su 10:00-18:00; Dec 24 off'
    stepFree: full
    website: https://www.smb.museum
    description: >-
      Built like a Roman temple on a high plinth, this gallery holds Berlin's nineteenth-century
      art on three manageable floors. The top one belongs to Caspar David Friedrich's lonely shores
      and moonrises; lower down are Adolph Menzel's scenes of Prussian courts and ironworks, and
      French Impressionists bought when they still caused scandal. The colonnaded garden in front
      is free and good for a rest.
    highlights:
      - Friedrich's Monk by the Sea
      - Manet's In the Conservatory
      - Menzel's Iron Rolling Mill
    tips:
      - Start on the top floor and work down.
    wikidata: Q162111
  - id: berlin-gemaldegalerie
    name: Gemäldegalerie
    aliases:
      - Picture Gallery
    category: museums
    kind: gallery
    lat: 52.5086
    lon: 13.3647
    address: Matthäikirchplatz, Kulturforum
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 14
    hours: 'Tu-Su 10:00-18:00; Dec 24,Dec 31 off'
    stepFree: full
    website: https://www.smb.museum
    description: >-
      One of Europe's best collections of old masters sits behind a dull entrance west of Potsdamer
      Platz, and is often nearly empty. Daylit rooms on a single level circle a pillared hall,
      moving from Van Eyck and Dürer through Botticelli and Caravaggio to a large group of
      Rembrandts. You can usually have either of the two Vermeers to yourself for minutes at a
      time.
    highlights:
      - Bruegel's Netherlandish Proverbs
      - Vermeer's The Glass of Wine
      - Caravaggio's Amor Victorious
    tips:
      - The full circuit is long, so choose the northern or the Italian side first.
    wikidata: Q165631
  - id: berlin-jewish-museum
    name: Jewish Museum Berlin
    localName: Jüdisches Museum Berlin
    category: museums
    kind: museum
    lat: 52.5020
    lon: 13.3954
    address: Lindenstraße 9-14
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Tu-Su 10:00-18:00; Dec 24 off'
    stepFree: full
    website: https://www.jmberlin.de
    description: >-
      Daniel Libeskind's zinc-clad zigzag is entered underground, where three sloping corridors
      lead towards exile, the Holocaust and continuity. Empty concrete shafts cut through every
      floor. Upstairs, the main exhibition follows Jewish life in Germany from the Middle Ages to
      the present, with as much about faith, music and family as about persecution. The building
      alone would justify the trip to Kreuzberg.
    highlights:
      - The 10,000 iron faces of Fallen Leaves
      - The Holocaust Tower
      - The tilted Garden of Exile
    tips:
      - The core exhibition is free; temporary shows need a ticket.
      - It closes for Rosh Hashanah and Yom Kippur.
  - id: berlin-ddr-museum
    name: DDR Museum
    category: museums
    kind: museum
    lat: 52.5192
    lon: 13.4025
    address: Karl-Liebknecht-Straße 1
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 14
    hours: 'Mo-Su 09:00-21:00'
    stepFree: full
    website: https://www.ddr-museum.de
    description: >-
      Everyday life in East Germany is laid out here to be handled. You open the wardrobes of a
      reconstructed tower-block flat, steer a Trabant through a simulated housing estate and listen
      in on a bugged room. The tone is lighter than at the city's memorials, which suits children
      and teenagers. The riverside rooms are small and get very crowded on wet afternoons.
    highlights:
      - The Trabant driving simulator
      - The furnished prefab flat
    tips:
      - It is quietest after 18:00, when most other museums have closed.
  - id: berlin-charlottenburg-palace
    name: Charlottenburg Palace
    localName: Schloss Charlottenburg
    category: architecture
    kind: palace
    lat: 52.5211
    lon: 13.2958
    address: Spandauer Damm 10-22
    visitMinutes: 150
    popularity: 3
    paid: true
    price: 19
    hours: 'Apr-Oct Tu-Su 10:00-17:30; Nov-Mar Tu-Su 10:00-16:30; Dec 24 off'
    stepFree: partial
    website: https://www.spsg.de
    description: >-
      Berlin's largest palace began in the 1690s as a summer house for Sophie Charlotte, later
      Prussia's first queen, and was carefully rebuilt after wartime bombing. The Old Palace has
      the baroque rooms, while Frederick the Great's New Wing has lighter rococo ones and French
      paintings. Behind them a formal parterre gives way to a wooded park beside the Spree, which
      costs nothing to enter.
    highlights:
      - The Porcelain Cabinet
      - The Golden Gallery
      - Queen Luise's mausoleum in the park
    tips:
      - The combined ticket covers both wings; the garden pavilions close in winter.
    wikidata: Q154996
  - id: berlin-kaiser-wilhelm-memorial-church
    name: Kaiser Wilhelm Memorial Church
    localName: Kaiser-Wilhelm-Gedächtniskirche
    category: history
    kind: church
    lat: 52.5048
    lon: 13.3351
    address: Breitscheidplatz
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-18:00'
    stepFree: full
    website: https://www.gedaechtniskirche-berlin.de
    description: >-
      An air raid in 1943 snapped the spire of this imperial church, and Berliners insisted that
      the stump be kept as a warning. Egon Eiermann's concrete octagon of 1961 stands beside it and
      looks grim from the pavement. Go in anyway: the walls hold more than 20,000 pieces of stained
      glass, mostly deep blue, and shut out the noise of the shopping streets completely.
    highlights:
      - The blue interior of the new church
      - The Stalingrad Madonna drawing
    tips:
      - Restoration can close the old tower's hall; the new church is the main sight.
  - id: berlin-tiergarten
    name: Tiergarten
    localName: Großer Tiergarten
    category: nature
    kind: park
    lat: 52.5145
    lon: 13.3501
    wide: true
    address: Straße des 17. Juni
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The former hunting ground of the Brandenburg electors stretches three kilometres west from
      the Brandenburg Gate. Its trees were cut for firewood after the war, so nearly all the woods,
      threaded with ponds and cycle paths, have grown since. Avenues meet in the middle at the
      Victory Column, whose gilded goddess you can climb up to for a small fee. A lakeside beer
      garden lies near the zoo.
    highlights:
      - The Victory Column
      - Rowing boats on the Neuer See
      - The rose garden
    tips:
      - Reach the column by the pedestrian tunnels under the roundabout.
  - id: berlin-gendarmenmarkt
    name: Gendarmenmarkt
    category: architecture
    kind: square
    lat: 52.5136
    lon: 13.3928
    address: Gendarmenmarkt
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Two almost identical domed towers face each other across Berlin's most formal square, with
      Schinkel's concert hall and a marble Schiller between them. The northern church was built for
      French Protestant refugees and has a viewing gallery; the southern one holds a free
      exhibition on German parliamentary history. Bebelplatz, with its sunken memorial to the Nazi
      book burning, is five minutes' walk away.
    highlights:
      - The steps of the Konzerthaus
      - The gallery of the French Cathedral
    tips:
      - A Christmas market with a small entry fee fills the square in December.
    wikidata: Q170103
  - id: berlin-hackesche-hofe
    name: Hackesche Höfe
    category: shopping
    kind: shops
    lat: 52.5244
    lon: 13.4022
    address: Rosenthaler Straße 40-41
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:00-21:00'
    stepFree: partial
    website: https://www.hackesche-hoefe.de
    description: >-
      Eight linked courtyards opened in 1906 as a mix of workshops, flats and ballrooms, and now
      house small Berlin fashion labels, a cinema and a variety theatre. The first is faced with
      coloured art nouveau tiles. For contrast, step into the unrestored, graffiti-covered alley of
      Haus Schwarzenberg next door, where Otto Weidt sheltered blind Jewish workers in his brush
      workshop.
    highlights:
      - August Endell's tiled first courtyard
      - The street art of Haus Schwarzenberg
    tips:
      - Most shops open late in the morning and close on Sundays.
  - id: berlin-zoo
    name: Berlin Zoo
    localName: Zoologischer Garten Berlin
    category: family
    kind: zoo
    lat: 52.5075
    lon: 13.3365
    address: Hardenbergplatz 8
    visitMinutes: 180
    popularity: 3
    paid: true
    price: 25
    hours: 'Apr-Sep Mo-Su 09:00-18:30; Mar,Oct Mo-Su 09:00-18:00; Nov-Feb Mo-Su 09:00-16:30'
    stepFree: full
    website: https://www.zoo-berlin.de
    description: >-
      Germany's oldest zoo opened in 1844 and keeps an unusually wide range of species on a compact
      site beside the railway station. Giant pandas are the main draw, followed by hippos that can
      be watched from under the waterline. Several animal houses are fanciful period pieces, such
      as the antelope house with its minarets. A big adventure playground helps when children tire
      of looking.
    highlights:
      - The Panda Garden
      - The glass-roofed hippo house
      - The Elephant Gate
    tips:
      - Tickets cost less online, and the aquarium is extra.
    wikidata: Q154828
  - id: berlin-markthalle-neun
    name: Markthalle Neun
    category: food
    kind: market
    lat: 52.5022
    lon: 13.4316
    address: Eisenbahnstraße 42-43
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-We,Fr 12:00-18:00; Th 12:00-22:00; Sa 10:00-18:00'
    stepFree: full
    website: https://markthalleneun.de
    description: >-
      Kreuzberg residents helped save this iron-framed market hall of 1891 from redevelopment, and
      it now belongs to small producers. Bread is baked and sausages are made in view of the
      aisles, and a few counters serve lunch through the week. It is sleepy from Monday to
      Wednesday. The full market sets up on Friday and Saturday, and street-food cooks take over on
      Thursday evening.
    highlights:
      - Street Food Thursday
      - The Saturday produce market
    tips:
      - Come near 17:00 on a Thursday if you want a seat.
  - id: berlin-turkish-market
    name: Turkish Market
    localName: Wochenmarkt am Maybachufer
    aliases:
      - Maybachufer Market
    category: food
    kind: market
    lat: 52.4953
    lon: 13.4232
    wide: true
    address: Maybachufer
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Tu,Fr 11:00-18:30'
    stepFree: full
    description: >-
      Twice a week stalls line the Neukölln bank of the Landwehr Canal, and the traders call out
      their prices in Turkish and German. Families come for crates of peppers, olives, white cheese
      and cloth by the metre; everyone else comes for lunch. Buy a gözleme hot from the griddle and
      eat it by the water, where buskers usually play at the far end.
    highlights:
      - Spinach and cheese gözleme
      - The canal-side terrace at the eastern end
    tips:
      - Bring cash; fruit is sold off cheaply in the last hour.
  - id: berlin-mauerpark
    name: Mauerpark
    category: shopping
    kind: market
    lat: 52.5429
    lon: 13.4033
    wide: true
    address: Bernauer Straße 63-64
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      For six days a week this is a plain strip of grass on the old border between Prenzlauer Berg
      and Wedding. On Sundays it fills with a huge flea market of records, second-hand clothes and
      food vans, while bands set up on the lawns. In warm weather a crowd packs the stone
      amphitheatre to cheer strangers through karaoke. Bargains are rare; the company is the point.
    highlights:
      - The Sunday flea market
      - Bearpit Karaoke on summer Sundays
      - The graffiti wall on the slope
    tips:
      - The market runs only on Sundays, from about 10:00 to 18:00.
  - id: berlin-tempelhofer-feld
    name: Tempelhofer Feld
    aliases:
      - Tempelhof Airport
    category: nature
    kind: park
    lat: 52.4750
    lon: 13.4020
    wide: true
    address: Tempelhofer Damm
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: 'Apr-Sep Mo-Su 06:00-20:30; Mar,Oct Mo-Su 06:00-19:00; Nov-Feb Mo-Su 07:30-17:00'
    stepFree: full
    website: https://www.tempelhoferfeld.de
    description: >-
      The airport that kept West Berlin fed during the 1948 airlift closed in 2008, and voters
      later refused to let it be built on. Both runways remain, markings and all, for cyclists,
      skaters and people on wheeled boards pulled by kites. Community gardens cluster at the
      Neukölln end, and the curved terminal fills the northern horizon. There is almost no shade,
      and a bicycle helps.
  - id: berlin-oranienstrasse
    name: Oranienstraße
    aliases:
      - Kreuzberg bars
    category: nightlife
    kind: bars
    lat: 52.5008
    lon: 13.4205
    wide: true
    address: Oranienstraße, Kreuzberg
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      Hemmed in by the Wall, this corner of Kreuzberg was left to Turkish families, squatters and
      punks, and its main street still shows all three. Between Moritzplatz and Görlitzer Bahnhof
      you pass grill houses, candlelit pubs, queer bars and late shops with benches outside. Nobody
      dresses up and few doors are hard to get through, which makes it an easy first night out.
    highlights:
      - Gigs and club nights at SO36
      - A late döner near Kottbusser Tor
    tips:
      - Many bars take cash only, and some allow smoking.
  - id: berlin-raw-gelande
    name: RAW-Gelände
    category: nightlife
    kind: music
    lat: 52.5076
    lon: 13.4540
    wide: true
    address: Revaler Straße 99
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: 'Mo-Su 18:00-04:00'
    evening: true
    description: >-
      A former railway repair works in Friedrichshain has become a walled village of clubs, concert
      halls and outdoor bars, every surface covered in spray paint. There is also a skate hall and
      a climbing wall on an old bunker. Weekends get going after midnight. Expect dealers and
      pickpockets around the gates, and expect some venues to change, as the site is earmarked for
      redevelopment.

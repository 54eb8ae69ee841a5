id: vienna
name: Vienna
countryCode: AT
lat: 48.2082
lon: 16.3719
timeZone: Europe/Vienna
summary: The Habsburgs left palaces, picture collections and concert halls enough for an empire, and the coffee houses are there for recovering from them.
signatureId: vienna-schonbrunn-palace
roomPrices: { backpacker: 70, comfort: 150, luxury: 420 }
districts:
  - { name: Innere Stadt, lat: 48.2090, lon: 16.3700 }
  - { name: Leopoldstadt, lat: 48.2170, lon: 16.3830 }
  - { name: Landstraße, lat: 48.2010, lon: 16.3920 }
  - { name: Wieden, lat: 48.1930, lon: 16.3690 }
  - { name: Mariahilf, lat: 48.1960, lon: 16.3510 }
  - { name: Neubau, lat: 48.2025, lon: 16.3490 }
  - { name: Josefstadt, lat: 48.2110, lon: 16.3480 }
attractions:
  - id: vienna-schonbrunn-palace
    name: Schönbrunn Palace
    localName: Schloss Schönbrunn
    category: architecture
    kind: palace
    lat: 48.1848
    lon: 16.3123
    address: Schönbrunner Schloßstraße 47
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 38
    hours: 'Apr-Oct Mo-Su 08:30-17:30; Nov-Mar Mo-Su 08:30-17:00'
    stepFree: full
    website: https://www.schoenbrunn.at
    description: >-
      The Habsburgs' yellow summer palace has 1,441 rooms, of which about forty are shown. They run
      from Franz Joseph's plain iron bed to the lacquer and gilt cabinets of Maria Theresa, for
      whom the six-year-old Mozart played here. Leave at least half your time for the park, which
      is free: gravel avenues lead to the Neptune Fountain and up to the Gloriette for the view
      back.
    highlights:
      - The Great Gallery
      - The rosewood Millions Room
      - The view from the Gloriette
    tips:
      - Tickets are timed and sell out, so book online.
      - Take the U4 to Schönbrunn.
    wikidata: Q131330
  - id: vienna-st-stephens-cathedral
    name: St Stephen's Cathedral
    localName: Stephansdom
    category: architecture
    kind: church
    lat: 48.2085
    lon: 16.3732
    address: Stephansplatz 3
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 8
    hours: 'Mo-Sa 09:00-11:30,13:00-16:30; Su 13:00-16:30'
    stepFree: partial
    website: https://www.stephanskirche.at
    description: >-
      Vienna's streets converge on this Gothic cathedral, with its 136-metre south tower and a
      steep roof of some 230,000 glazed tiles. You can look down the dark nave for nothing; a
      ticket takes you in among the altars and to a pulpit carved like lace. Separate tickets cover
      the 343 steps of the south tower, the lift up the north one and the bone-filled catacombs.
    highlights:
      - The stone pulpit with its toads and lizards
      - The tiled roof from the north tower
      - The tomb of Frederick III
    tips:
      - These are the sightseeing hours; the church is open longer for prayer.
  - id: vienna-hofburg
    name: Hofburg Palace
    localName: Hofburg
    aliases:
      - Sisi Museum
    category: history
    kind: palace
    lat: 48.2072
    lon: 16.3657
    address: Michaelerkuppel
    visitMinutes: 100
    popularity: 5
    paid: true
    price: 20
    hours: 'Mo-Su 09:00-17:30'
    stepFree: full
    website: https://www.sisimuseum-hofburg.at
    description: >-
      For more than six centuries each Habsburg ruler added a wing to the winter palace, until it
      became a district of its own. The courtyards are free to cross. The ticket covers the Sisi
      Museum, on the unhappy life and murder of Empress Elisabeth, and the apartments that she and
      Franz Joseph kept, with his standing desk for audiences and her gymnastic rings in a doorway.
    highlights:
      - Elisabeth's dressing and exercise room
      - The red and black Swiss Gate
      - Heldenplatz
    tips:
      - The Treasury, library and riding school each need their own ticket.
    wikidata: Q46242
  - id: vienna-belvedere
    name: Upper Belvedere
    localName: Oberes Belvedere
    aliases:
      - Belvedere
    category: museums
    kind: gallery
    lat: 48.1915
    lon: 16.3809
    address: Prinz-Eugen-Straße 27
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 23
    hours: 'Mo-Su 09:00-18:00'
    stepFree: full
    website: https://www.belvedere.at
    description: >-
      Prince Eugene of Savoy spent the rewards of his victories over the Ottomans on two baroque
      palaces with a terraced garden between them. The upper one is now the gallery of Austrian
      art, and holds the world's largest group of paintings by Gustav Klimt. The Kiss draws the
      crowd, leaving more room in front of the Schieles and Messerschmidt's grimacing sculpted
      heads.
    highlights:
      - Klimt's The Kiss and Judith
      - The Marble Hall
      - The view over the garden to St Stephen's
    tips:
      - Book the first slot and go straight to the Klimts.
      - The garden is free; the Lower Belvedere is a separate ticket.
    wikidata: Q211818
  - id: vienna-kunsthistorisches-museum
    name: Kunsthistorisches Museum
    aliases:
      - Art History Museum
    category: museums
    kind: gallery
    lat: 48.2039
    lon: 16.3616
    address: Maria-Theresien-Platz
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 23
    hours: 'Sep-May Tu,We,Fr-Su 10:00-18:00; Jun-Aug Mo-We,Fr-Su 10:00-18:00; Th 10:00-21:00'
    stepFree: full
    website: https://www.khm.at
    description: >-
      The imperial art collection hangs in a marble palace built for it in 1891. A single room
      holds twelve paintings by Pieter Bruegel the Elder, more than anywhere else, and Titian,
      Velázquez, Rubens and Vermeer fill the galleries around it. Downstairs the Kunstkammer
      displays the dynasty's gold, ivory and clockwork toys. There are sofas in front of the
      pictures and a café under the dome.
    highlights:
      - Bruegel's Hunters in the Snow and Tower of Babel
      - Vermeer's The Art of Painting
      - Cellini's golden salt cellar
    tips:
      - Thursday evening is the quiet time for the Bruegel room.
    wikidata: Q95569
  - id: vienna-state-opera
    name: Vienna State Opera
    localName: Wiener Staatsoper
    category: architecture
    kind: theatre
    lat: 48.2033
    lon: 16.3692
    address: Opernring 2
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 15
    hours: 'Mo-Su 10:00-16:00'
    stepFree: partial
    website: https://www.wiener-staatsoper.at
    description: >-
      The first great building on the Ringstraße opened in 1869 with Don Giovanni, was gutted by
      bombs in 1945 and reopened ten years later. It stages a different opera or ballet almost
      every night from September to June. A forty-minute tour shows the original staircase, the
      emperor's tea salon and the auditorium. A standing ticket for an actual performance costs
      about the same.
    highlights:
      - The grand staircase
      - The Schwind Foyer
    tips:
      - Tour times depend on rehearsals and some days have none, so book online.
    wikidata: Q209937
  - id: vienna-naschmarkt
    name: Naschmarkt
    category: food
    kind: market
    lat: 48.1984
    lon: 16.3630
    wide: true
    address: Wienzeile
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Mo-Fr 08:00-21:00; Sa 08:00-18:00'
    stepFree: full
    description: >-
      Vienna's best-known market runs for half a kilometre over the covered River Wien. One lane is
      lined with stalls of olives, cheese, sauerkraut and dried fruit, the other with small
      restaurants serving everything from schnitzel to Israeli breakfasts. It is touristy but a
      dependable lunch. On Saturdays a large flea market joins the western end, beneath two
      flamboyant apartment houses by Otto Wagner.
    highlights:
      - The Saturday flea market
      - Wagner's flower-tiled Majolica House
    tips:
      - Food stalls pack up before the restaurants, and nearly everything shuts on Sundays.
  - id: vienna-prater
    name: Prater and Giant Ferris Wheel
    localName: Wiener Riesenrad
    aliases:
      - Riesenrad
    category: family
    kind: funfair
    lat: 48.2166
    lon: 16.3959
    address: Riesenradplatz 1
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 14.5
    hours: 'Apr-Oct Mo-Su 10:00-21:45; Nov-Mar Mo-Su 11:00-18:45'
    stepFree: full
    website: https://wienerriesenrad.com
    description: >-
      The Ferris wheel of 1897, where Orson Welles makes his speech in The Third Man, still lifts
      its red wooden cabins 65 metres above the city at walking pace. Around it is an old-fashioned
      funfair of ghost trains, roller coasters and beer gardens, with no entry fee. Beyond that, a
      chestnut avenue runs for over four kilometres through the former imperial hunting grounds.
    highlights:
      - The wheel at dusk
      - The Hauptallee in blossom in May
    tips:
      - The price is for the wheel, which closes for maintenance for part of January.
      - Most other rides run from mid-March to October.
  - id: vienna-albertina
    name: Albertina
    category: museums
    kind: gallery
    lat: 48.2046
    lon: 16.3683
    address: Albertinaplatz 1
    visitMinutes: 100
    popularity: 4
    paid: true
    price: 20
    hours: 'Mo,Tu,Th,Sa,Su 10:00-18:00; We,Fr 10:00-21:00'
    stepFree: full
    website: https://www.albertina.at
    description: >-
      A Habsburg palace on a remnant of the city walls houses one of the world's great collections
      of drawings, though fragile treasures like Dürer's Young Hare usually appear only in
      facsimile. What you see day to day is a good survey of painting from Monet to Picasso, large
      temporary exhibitions and a suite of silk-lined state rooms. The terrace outside looks across
      to the Opera.
    highlights:
      - The Batliner collection of modern painting
      - The Hall of the Muses
    tips:
      - The sausage stand at the foot of the steps is a local institution.
    wikidata: Q371908
  - id: vienna-leopold-museum
    name: Leopold Museum
    aliases:
      - MuseumsQuartier
    category: museums
    kind: gallery
    lat: 48.2026
    lon: 16.3591
    address: Museumsplatz 1
    visitMinutes: 100
    popularity: 4
    paid: true
    price: 19
    hours: 'We-Mo 10:00-18:00'
    stepFree: full
    website: https://www.leopoldmuseum.org
    description: >-
      The eye doctor Rudolf Leopold bought Egon Schiele when few others wanted him, and his
      collection is now the largest anywhere. It fills a white limestone cube in the
      MuseumsQuartier, the former imperial stables. Alongside the raw self-portraits are works by
      Klimt and Kokoschka and furniture from the Wiener Werkstätte, making this the best single
      account of Vienna around 1900.
    highlights:
      - Schiele's Portrait of Wally
      - Klimt's Death and Life
    tips:
      - The courtyard outside, with its big plastic loungers, is a favourite place for an evening drink.
    wikidata: Q59435
  - id: vienna-imperial-treasury
    name: Imperial Treasury
    localName: Kaiserliche Schatzkammer
    category: history
    kind: museum
    lat: 48.2066
    lon: 16.3654
    address: Schweizerhof, Hofburg
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 18
    hours: 'We-Mo 09:00-17:30'
    stepFree: full
    website: https://www.kaiserliche-schatzkammer.at
    description: >-
      Dim rooms in the oldest part of the Hofburg hold the regalia of two empires. The eight-sided
      crown of the Holy Roman Emperors is about a thousand years old, and lies near a lance once
      believed to have pierced Christ's side. There are also embroidered coronation robes, the
      cradle of Napoleon's son and a narwhal tusk that the family treasured as a unicorn's horn.
    highlights:
      - The Imperial Crown
      - The coronation mantle made in Palermo
      - The vestments of the Golden Fleece
    tips:
      - Labels are brief, so the audio guide is worth having.
    wikidata: Q317701
  - id: vienna-national-library
    name: State Hall of the Austrian National Library
    localName: Prunksaal
    category: architecture
    kind: library
    lat: 48.2061
    lon: 16.3663
    address: Josefsplatz 1
    visitMinutes: 35
    popularity: 4
    paid: true
    price: 12
    hours: 'Oct-May Tu,We,Fr-Su 09:00-18:00; Jun-Sep Mo-We,Fr-Su 09:00-18:00; Th 09:00-21:00'
    stepFree: full
    website: https://www.onb.ac.at
    description: >-
      Emperor Charles VI's court library is a single baroque room nearly eighty metres long, lined
      with about 200,000 leather-bound books in walnut cases. His statue stands under a frescoed
      dome, between large Venetian globes, and some bookcases swing open to reveal small rooms
      behind. Unlike in many such libraries, you may walk the full length. Half an hour is enough,
      and well spent.
    highlights:
      - Daniel Gran's dome fresco
      - Coronelli's globes
    tips:
      - The entrance is on Josefsplatz, not at the modern reading rooms on Heldenplatz.
    wikidata: Q304037
  - id: vienna-spanish-riding-school
    name: Spanish Riding School
    localName: Spanische Hofreitschule
    category: history
    kind: building
    lat: 48.2076
    lon: 16.3667
    address: Michaelerplatz 1
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 28
    hours: 'Tu-Su 09:00-16:00'
    stepFree: partial
    website: https://www.srs.at
    description: >-
      White Lipizzaner stallions have been schooled in classical dressage for the Viennese court
      since the sixteenth century, and still work under chandeliers in a baroque hall of 1735. Full
      performances, mostly at weekends, are costly and sell out. The cheaper morning exercise is
      ordinary training set to music, with few of the famous leaps, so it suits those who already
      love horses.
    highlights:
      - The Winter Riding School
      - The arcaded stables of the Stallburg
    tips:
      - Morning exercise is usually at 10:00 on selected weekdays; check the calendar.
      - The stallions are away for several weeks in summer.
  - id: vienna-karlskirche
    name: Karlskirche
    aliases:
      - St Charles's Church
    category: architecture
    kind: church
    lat: 48.1983
    lon: 16.3719
    address: Karlsplatz 10
    visitMinutes: 35
    popularity: 4
    paid: true
    price: 9.5
    hours: 'Mo-Sa 09:00-18:00; Su 11:45-19:00'
    stepFree: partial
    website: https://www.karlskirche.at
    description: >-
      Charles VI vowed this church during the plague of 1713, and Fischer von Erlach gave him a
      Greek portico, a Roman dome and two spiral columns copied from Trajan's, all in one front. It
      looks best doubled in the pool outside. The oval interior is pale marble and gold beneath
      Rottmayr's fresco, and the ticket includes a terrace above the square.
    highlights:
      - The reliefs winding up the twin columns
      - The sunburst over the high altar
    tips:
      - Vivaldi concerts are held on many evenings; the church is cold in winter.
  - id: vienna-wien-museum
    name: Wien Museum
    aliases:
      - Vienna Museum
    category: museums
    kind: museum
    lat: 48.1989
    lon: 16.3731
    address: Karlsplatz 8
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Tu,We,Fr 09:00-18:00; Th 09:00-21:00; Sa,Su 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.wienmuseum.at
    description: >-
      The city's own museum reopened in 2023 with new floors on top and no charge for its main
      exhibition. A route spirals upwards from the Roman camp through the Ottoman sieges to Red
      Vienna and the Nazi years. Original statues from St Stephen's, big city models and a
      ten-metre whale from a Prater restaurant keep it lively. It explains much that the palaces
      leave out.
    highlights:
      - Klimt's portrait of Emilie Flöge
      - The whale in the central hall
    tips:
      - The terrace facing the Karlskirche is free too.
  - id: vienna-natural-history-museum
    name: Natural History Museum
    localName: Naturhistorisches Museum
    category: family
    kind: science
    lat: 48.2052
    lon: 16.3593
    address: Burgring 7
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 18
    hours: 'Mo,Th-Su 09:00-18:00; We 09:00-20:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.nhm.at
    description: >-
      The mirror image of the art museum across the square has kept its wooden cabinets and painted
      ceilings, so it feels like a museum of museums. Its most famous object is just eleven
      centimetres tall: the Venus of Willendorf, carved nearly 30,000 years ago. Children head for
      the moving allosaurus and the halls of stuffed animals, and the meteorite display is the
      largest in the world.
    highlights:
      - The Venus of Willendorf
      - The meteorite hall
      - Maria Theresa's bouquet of gemstones
    tips:
      - Under-19s go free.
  - id: vienna-hundertwasserhaus
    name: Hundertwasserhaus
    category: architecture
    kind: building
    lat: 48.2075
    lon: 16.3939
    address: Kegelgasse 36-38
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The painter Friedensreich Hundertwasser hated straight lines, and in 1985 the city let him
      prove it on a block of council flats. Patches of colour wander over the walls, no two columns
      match, and trees grow from the roof and lean out of windows. People live here, so you see
      only the outside. His museum, Kunst Haus Wien, is five minutes' walk away and has the
      undulating floors.
    highlights:
      - The corner on Löwengasse
      - The humped paving around the fountain
    tips:
      - Tram 1 from the Ring stops at Hetzgasse.
    wikidata: Q493126
  - id: vienna-secession
    name: Secession Building
    localName: Secession
    category: museums
    kind: gallery
    lat: 48.2004
    lon: 16.3659
    address: Friedrichstraße 12
    visitMinutes: 35
    popularity: 3
    paid: true
    price: 12
    hours: 'Tu-Su 10:00-18:00'
    stepFree: full
    website: https://secession.at
    description: >-
      Klimt and his fellow rebels quit the official artists' society in 1897 and built their own
      exhibition hall, a white block topped by a ball of gilded laurel leaves that the Viennese
      call the golden cabbage. Artists still run it and show new work upstairs. The reason to pay
      is in the basement, where Klimt's 34-metre Beethoven Frieze runs around three walls.
    highlights:
      - The Beethoven Frieze
      - The three gorgons above the door
    tips:
      - It stands at the city end of the Naschmarkt, so combine the two.
    wikidata: Q265129
  - id: vienna-graben
    name: Graben and Kohlmarkt
    category: shopping
    kind: street
    lat: 48.2086
    lon: 16.3699
    wide: true
    address: Graben
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    wikidata: Q699937
    description: >-
      These two pedestrian streets link the cathedral to the Hofburg, and the court's jewellers,
      tailors and confectioners set up along them. The Graben, once the Roman moat, is centred on a
      billowing baroque plague column. Just off it is the richly frescoed Peterskirche. Turn into
      Kohlmarkt for the view of the palace's green dome and for Demel, where cakes have been sold
      for generations.
    highlights:
      - The Plague Column
      - The Peterskirche
      - Kaiserschmarrn made in Demel's window
    tips:
      - Shops are closed on Sundays.
  - id: vienna-schonbrunn-zoo
    name: Schönbrunn Zoo
    localName: Tiergarten Schönbrunn
    category: family
    kind: zoo
    lat: 48.1822
    lon: 16.3025
    address: Maxingstraße 13b
    visitMinutes: 180
    popularity: 3
    paid: true
    price: 29
    hours: 'Apr-Sep Mo-Su 09:00-18:30; Mar,Oct Mo-Su 09:00-17:30; Feb Mo-Su 09:00-17:00; Nov-Jan Mo-Su 09:00-16:30'
    stepFree: partial
    website: https://www.zoovienna.at
    description: >-
      Founded in 1752 as the imperial menagerie, this is the oldest zoo in the world still open.
      The baroque enclosures radiate from a pavilion where the emperor took breakfast, now a café,
      but the animals have long since been given roomier quarters. Giant pandas, polar bears and
      elephants are the favourites, and a treetop walk climbs through the woods to a Tyrolean
      farmhouse.
    highlights:
      - The giant pandas
      - The rainforest house
      - The imperial breakfast pavilion
    tips:
      - Hietzing is the nearest U4 station, one stop past the palace.
    wikidata: Q752283
  - id: vienna-karmelitermarkt
    name: Karmelitermarkt
    category: food
    kind: market
    lat: 48.2173
    lon: 16.3770
    address: Krummbaumgasse, Leopoldstadt
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: 'Mo-Fr 08:00-19:30; Sa 08:00-17:00'
    stepFree: full
    description: >-
      Across the canal in the old Jewish quarter, this square of low market booths is where the
      neighbourhood shops and lingers over breakfast. Butchers, bakers and greengrocers alternate
      with small cafés, and kosher shops trade in the streets around. Weekdays are drowsy. Come on
      Saturday morning, when farmers from Lower Austria fill the open space with cheese, bacon,
      bread and whatever is in season.
  - id: vienna-grinzing
    name: Grinzing Wine Taverns
    localName: Grinzing
    aliases:
      - Heuriger
    category: food
    kind: wine
    lat: 48.2553
    lon: 16.3415
    wide: true
    address: Cobenzlgasse and Sandgasse
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: 'Mo-Su 16:00-23:00'
    evening: true
    stepFree: partial
    description: >-
      Vienna has real vineyards inside its boundary, and this village at their foot is full of
      Heurige, taverns that pour the grower's own young wine. A pine branch over the door means
      open. You sit in a courtyard, order white wine by the quarter litre and fetch roast pork and
      salads from a counter. The main street gets coach parties; the places uphill are quieter.
    highlights:
      - Gemischter Satz, the local field blend
      - Cloudy half-fermented Sturm in early autumn
    tips:
      - Tram 38 runs here from Schottentor; taverns keep their own closing days.
  - id: vienna-danube-canal
    name: Danube Canal
    localName: Donaukanal
    category: nightlife
    kind: bars
    lat: 48.2125
    lon: 16.3780
    wide: true
    address: Schwedenplatz
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      On warm evenings the graffiti-covered quays below Schwedenplatz become the city's longest
      bar, with deckchairs, imported sand, a moored swimming-pool ship and plenty of students who
      have brought their own bottles. The outdoor places run from about April to September. In
      colder months head one block inland to the cobbled lanes around the Ruprechtskirche, a knot
      of pubs known as the Bermuda Triangle.
    highlights:
      - A white-wine spritzer by the water
      - The legal graffiti walls
    tips:
      - The U-Bahn runs all night on Fridays and Saturdays.
